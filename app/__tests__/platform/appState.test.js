import { AppState } from 'react-native';
import { appState } from '../../services/platform/appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s has isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(appState.isForeground()).toBe(expected);
});
