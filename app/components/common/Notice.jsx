import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRowLayout } from '../../hooks/useRowLayout';
import { useToneStyles } from '../../hooks/useTheme';
import { joinSentences } from '../../utils/joinSentences';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/**
 * An inline message. `action` sits at its side and `children` under its text. A screen reader reads
 * `announcement` whenever it changes; by default that is the text of a `danger` notice.
 */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information-circle',
  title,
  message,
  announcement = tone === 'danger' && joinSentences(title, message),
  action,
  style,
  children,
}) {
  const toneStyles = useToneStyles();
  const { isStacked } = useRowLayout();
  useAnnouncement(announcement);

  return (
    <View style={[styles.notice, toneStyles[tone], style]}>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="meta" color="body">
            {message}
          </Text>
        ) : null}
        {children}
        {isStacked && action && <View style={styles.stackedAction}>{action}</View>}
      </View>
      {!isStacked && action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacingScale.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2, paddingTop: 1 },
  stackedAction: { alignSelf: 'flex-start' },
  action: { alignSelf: 'center', maxWidth: '40%', marginVertical: -spacingScale.md },
});
