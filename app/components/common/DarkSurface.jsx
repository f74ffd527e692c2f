import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { themes } from '../../constants/themes';
import { ThemeContext } from '../../hooks/useTheme';

/** Gives a full-screen camera or photo the dark theme and a light status bar in either theme. */
export function DarkSurface({ children }) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
