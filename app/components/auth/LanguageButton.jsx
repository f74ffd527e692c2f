import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useSettings } from '../../hooks/useSettings';
import { createThemedStyles } from '../../hooks/useTheme';
import { LANGUAGE_NAMES } from '../../localization/languages';
import { Icon, Text, Touchable } from '../common';

/** Switches to the language that is not active. */
export function LanguageButton() {
  const styles = useStyles();
  const { activeLanguage, selectLanguage } = useSettings();
  const language = activeLanguage === 'es' ? 'en' : 'es';

  return (
    <Touchable
      aria-label={LANGUAGE_NAMES[language]}
      accessibilityLanguage={language}
      onPress={() => selectLanguage(language)}
      style={styles.button}
    >
      <Icon name="globe-outline" size={16} color="strong" />
      <Text variant="label">{LANGUAGE_NAMES[language]}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacingScale.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
