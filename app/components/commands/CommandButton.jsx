import { useTranslation } from 'react-i18next';
import { COMMAND_ICONS } from '../../constants/deviceAppearance';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRowLayout } from '../../hooks/useRowLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../common';

/**
 * One of `buttonCount` buttons in a row. Offline it looks disabled but still opens its sheet, which
 * explains why.
 */
export function CommandButton({ type, buttonCount, disabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasTile, isStacked } = useRowLayout();
  const isOffline = !useIsOnline();
  const isFullWidth = isStacked || buttonCount === 1;
  const isMuted = disabled || isOffline;
  const columnVariant = hasTile || buttonCount === 2 ? 'label' : 'tag';

  return (
    <Touchable
      aria-label={t(`commands.${type}.action`)}
      accessibilityHint={isOffline ? t('commands.offline.title') : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isFullWidth ? styles.fullWidth : styles.column,
        isMuted ? styles.muted : styles.raised,
      ]}
    >
      <Icon name={COMMAND_ICONS[type]} size={22} color={isMuted ? 'hint' : 'brand'} />
      <Text
        variant={isFullWidth ? 'bodyStrong' : columnVariant}
        color={isMuted ? 'hint' : 'strong'}
      >
        {t(`commands.${type}.action`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  column: { flex: 1, gap: 2 },
  fullWidth: {
    width: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    gap: spacingScale.sm,
  },
  raised: { ...cardShadow, backgroundColor: colors.card },
  muted: { backgroundColor: colors.page },
}));
