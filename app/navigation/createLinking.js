import * as Linking from 'expo-linking';

/** Opens `tenlo://invite/CODE` and `https://host/invite/CODE`, with Welcome under the screen. */
export function createLinking(apiUrl, isSignedIn) {
  return {
    prefixes: ['tenlo://', apiUrl],
    filter: () => !isSignedIn,
    // The default drops a link that takes over 150 ms to read, as it can on a slow phone's launch.
    getInitialURL: Linking.getInitialURL,
    config: { initialRouteName: 'Welcome', screens: { Invitation: 'invite/:code?' } },
  };
}
