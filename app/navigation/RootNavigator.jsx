import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { SignedInTasks } from '../components/app/SignedInTasks';
import { useInvitationLinkNotice } from '../hooks/useInvitationLinkNotice';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useSignOutReason } from '../hooks/useSignOutReason';
import { useTheme } from '../hooks/useTheme';
import { useVerification } from '../hooks/useVerification';
import { selectCodeRequest } from '../redux/slices/session';
import {
  DELETION_FILED_ROUTE,
  PRIVACY_ROUTES,
  PROFILE_ROUTES,
  SIGNED_OUT_ROUTES,
  VERIFICATION_ROUTE,
} from './accountRoutes';
import { createLinking } from './createLinking';
import { ENROLLMENT_ROUTES } from './enrollmentRoutes';
import { HomeTabs } from './HomeTabs';
import { INVENTORY_ROUTES } from './inventoryRoutes';

const Stack = createNativeStackNavigator();

const WORK_ROUTES = [
  { name: 'Home', component: HomeTabs },
  ...ENROLLMENT_ROUTES,
  ...PROFILE_ROUTES,
];

/**
 * The access stage decides which routes exist. A route leaves the stack when it stops existing or
 * its `navigationKey` changes, so a device of the previous store closes with that store.
 */
export function RootNavigator() {
  const { apiUrl } = useServices();
  const { user, store } = useSession();
  const { hasTabs, isVerificationRequired } = useVerification();
  const signOutReason = useSignOutReason();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSignedIn = user !== null;
  const linking = useMemo(() => createLinking(apiUrl, isSignedIn), [apiUrl, isSignedIn]);
  const codeRequest = useSelector(selectCodeRequest);
  useInvitationLinkNotice();

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={getInitialState(codeRequest)}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signOutReason === 'deleted' && renderRoute(DELETION_FILED_ROUTE)}
        {!isSignedIn && SIGNED_OUT_ROUTES.map(renderRoute)}
        {hasTabs && WORK_ROUTES.map(renderRoute)}
        {hasTabs && (
          <Stack.Group navigationKey={store.id}>{INVENTORY_ROUTES.map(renderRoute)}</Stack.Group>
        )}
        {isVerificationRequired && renderRoute(VERIFICATION_ROUTE)}
        {isSignedIn && (
          <Stack.Group navigationKey={hasTabs ? 'overTabs' : 'overVerification'}>
            {PRIVACY_ROUTES.map(renderRoute)}
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isSignedIn && <SignedInTasks key={user.id} />}
    </NavigationContainer>
  );
}

/** A launch returns to the email code that was awaited. Otherwise a link or the stage decides. */
function getInitialState(codeRequest) {
  if (!codeRequest) return undefined;
  return { routes: [{ name: 'Welcome' }, { name: 'EmailCode', params: codeRequest }] };
}

function renderRoute(route) {
  return <Stack.Screen key={route.name} {...route} />;
}

function createNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}
