import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { SignedInTasks } from '../components/app/SignedInTasks';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { useVerification } from '../hooks/useVerification';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { createLinking } from './createLinking';
import { ENROLLMENT_ROUTES } from './enrollmentRoutes';
import { HomeTabs } from './HomeTabs';
import { INVENTORY_ROUTES } from './inventoryRoutes';
import { VerificationStep } from './VerificationStep';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_ROUTES = [{ name: 'Welcome', component: WelcomeScreen }];

const WORK_ROUTES = [
  { name: 'Home', component: HomeTabs },
  ...INVENTORY_ROUTES,
  ...ENROLLMENT_ROUTES,
];

const VERIFICATION_ROUTE = {
  name: 'Verification',
  component: VerificationStep,
  options: { gestureEnabled: false, animation: 'fade_from_bottom' },
};

/** The access stage decides which routes exist; a route that stops existing leaves the stack. */
export function RootNavigator() {
  const { apiUrl } = useServices();
  const { user } = useSession();
  const { hasTabs, isVerificationRequired } = useVerification();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!user && SIGNED_OUT_ROUTES.map(renderRoute)}
        {hasTabs && WORK_ROUTES.map(renderRoute)}
        {isVerificationRequired && renderRoute(VERIFICATION_ROUTE)}
      </Stack.Navigator>
      {user && <SignedInTasks key={user.id} />}
    </NavigationContainer>
  );
}

function renderRoute(route) {
  return <Stack.Screen key={route.name} {...route} />;
}

function createNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}
