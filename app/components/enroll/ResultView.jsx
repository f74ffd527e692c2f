import { StyleSheet, View } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles, useToneStyles } from '../../hooks/useTheme';
import { joinSentences } from '../../utils/joinSentences';
import { mapValues } from '../../utils/mapValues';
import { Icon, Spinner, Text } from '../common';

/** Shows and announces a result. Without an `icon`, it shows a spinner. */
export function ResultView({ tone, icon, title, message, children }) {
  const toneStyles = useToneStyles();
  const solidStyles = useSolidStyles();
  const isCompact = useIsShortWindow();
  useAnnouncement(joinSentences(title, message));

  return (
    <View style={[styles.view, isCompact && styles.compactView]}>
      <View style={[styles.ring, isCompact && styles.compactRing, toneStyles[tone]]}>
        <View
          collapsable={false}
          style={[styles.circle, isCompact && styles.compactCircle, icon && solidStyles[tone]]}
        >
          {icon ? (
            <Icon name={icon} size={isCompact ? 22 : 32} color="inverse" />
          ) : (
            <Spinner aria-hidden size={isCompact ? 'small' : 'large'} />
          )}
        </View>
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text centered>{message}</Text>
      {children}
    </View>
  );
}

const useSolidStyles = createThemedStyles(({ colors }) =>
  mapValues(colors.tones, ({ foreground }) => ({ backgroundColor: foreground })),
);

const styles = StyleSheet.create({
  view: { gap: spacingScale.xs, padding: spacingScale.xxl },
  compactView: { padding: spacingScale.md },
  ring: {
    alignSelf: 'center',
    padding: spacingScale.xxl,
    marginTop: spacingScale.sm,
    marginBottom: spacingScale.sm,
    borderRadius: radii.pill,
  },
  compactRing: { padding: spacingScale.sm, marginTop: 0, marginBottom: 0 },
  circle: {
    width: 56,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  compactCircle: { width: 36 },
});
