import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';

export function registerApp(services) {
  // The navigator hides the splash screen once it has the stored language, theme and session.
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
