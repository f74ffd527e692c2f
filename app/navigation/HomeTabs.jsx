import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '../hooks/useSession';
import { useVerification } from '../hooks/useVerification';
import { EnrollScreen } from '../screens/EnrollScreen';
import { InventoryScreen } from '../screens/InventoryScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function HomeTabs({ navigation }) {
  const { permissions } = useSession();
  const { isVerificationRequired } = useVerification();

  // The step is pushed over the current screens, which stay mounted with their typed input. It
  // comes back if something, such as a pressed toast, navigates to the tabs before it is passed.
  useEffect(() => {
    if (!isVerificationRequired) return undefined;
    const presentStep = () => navigation.navigate('Verification');
    Keyboard.dismiss();
    presentStep();
    return navigation.addListener('focus', presentStep);
  }, [isVerificationRequired, navigation]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Inventory" component={InventoryScreen} />
      {permissions.includes('enroll') && <Tabs.Screen name="Enroll" component={EnrollScreen} />}
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
