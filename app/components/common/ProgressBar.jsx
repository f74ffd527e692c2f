import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

/** `total` segments, of which the first `completed` are filled. */
export function ProgressBar({ label, completed, total }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
      style={styles.bar}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < completed && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  completed: { backgroundColor: colors.primary },
}));
