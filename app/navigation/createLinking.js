/** Opens `tenlo://invite/CODE` and `https://host/invite/CODE`, with Welcome under the screen. */
export function createLinking(apiUrl) {
  return {
    prefixes: ['tenlo://', apiUrl],
    config: { initialRouteName: 'Welcome', screens: { Invitation: 'invite/:code?' } },
  };
}
