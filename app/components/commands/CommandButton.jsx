import { useTranslation } from 'react-i18next';
import { COMMAND_ICONS } from '../../constants/deviceAppearance';
import { radii, spacingScale } from '../../constants/tokens';
import { useRowLayout } from '../../hooks/useRowLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../common';

/** Offline it looks disabled but still opens its sheet, which explains why. */
export function CommandButton({ type, disabled, isOffline, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasTile, isStacked } = useRowLayout();
  const isMuted = disabled || isOffline;

  return (
    <Touchable
      aria-label={t(`commands.${type}.action`)}
      accessibilityHint={isOffline ? t('commands.offline.title') : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isStacked ? styles.fullWidth : styles.column,
        isMuted ? styles.muted : styles.raised,
      ]}
    >
      <Icon name={COMMAND_ICONS[type]} size={22} color={isMuted ? 'hint' : 'brand'} />
      <Text variant={hasTile || isStacked ? 'label' : 'tag'} color={isMuted ? 'hint' : 'strong'}>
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
  fullWidth: { width: '100%', flexDirection: 'row', gap: spacingScale.sm },
  raised: { ...cardShadow, backgroundColor: colors.card },
  muted: { backgroundColor: colors.page },
}));
