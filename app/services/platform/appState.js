import { AppState } from 'react-native';

export const appState = {
  // iOS reports `inactive` under a permission prompt, where the app is still visible.
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
