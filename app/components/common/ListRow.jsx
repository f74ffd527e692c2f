import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { joinSentences } from '../../utils/joinSentences';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A tile (`icon` and `tone`, or `leading`), a title, a subtitle, then `children` under them. With
 * `onPress` it is a button, and shows a chevron unless `trailing` is given. `tag` ends the title's
 * line, or moves under a title that needs the width.
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  title,
  tag,
  subtitle,
  numberOfLines,
  compact,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="hint" />,
  style,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && { onPress, 'aria-label': joinSentences(title, subtitle) };

  return (
    <Container style={[styles.row, compact && styles.compact, style]} {...buttonProps} {...props}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={numberOfLines} style={styles.title}>
            {title}
          </Text>
          {tag}
        </View>
        {subtitle ? (
          <Text variant="meta" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacingScale.md,
  },
  compact: { paddingVertical: spacingScale.sm },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
