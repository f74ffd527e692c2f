/** Opens `tenlo://invite/CODE` and `https://host/invite/CODE`, with Welcome under the screen. */
export function createLinking(apiUrl, isSignedIn) {
  return {
    prefixes: ['tenlo://', apiUrl],
    filter: () => !isSignedIn,
    config: { initialRouteName: 'Welcome', screens: { Invitation: 'invite/:code?' } },
  };
}
