import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/** Decorative: the text or label beside it carries the meaning. `color` is as for Text. */
export function Icon({ name, size = 20, color = 'body', style }) {
  const { foregrounds } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={foregrounds[color]} style={style} />;
}
