import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** The header of a tab: a `caption` line, a large title, one `action`, and `children` below. */
export function PageHeader({ caption, captionIcon, title, action, children }) {
  return (
    <View style={styles.header}>
      <View>
        {caption && (
          <View style={styles.caption}>
            {captionIcon && <Icon name={captionIcon} size={14} color="hint" />}
            <Text variant="meta" numberOfLines={1} style={styles.text}>
              {caption}
            </Text>
          </View>
        )}
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.text}>
            {title}
          </Text>
          {action && <View style={styles.action}>{action}</View>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, padding: spacingScale.lg, paddingBottom: spacingScale.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  text: { flex: 1 },
  action: { marginVertical: -spacingScale.sm },
});
