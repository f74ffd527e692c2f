import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a stack screen: a back button, a centred title and one `action`, all optional. */
export function TopBar({ title, onBack, action }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      </View>
      {title && (
        <Text
          role="heading"
          variant="subheading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
