import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { createRuntime } from './createRuntime';

export function registerApp(services) {
  // The navigator hides the splash screen once it has the stored language, theme and session.
  SplashScreen.preventAutoHideAsync();

  // Once per process: Android remounts App when it recreates the activity, and a second store would
  // overwrite the stored drafts.
  const runtimePromise = createRuntime(services);
  registerRootComponent(() => <App runtimePromise={runtimePromise} />);
}
