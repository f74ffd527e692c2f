import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logoImage from '../../assets/splash.png';
import { spacingScale } from '../../constants/tokens';
import { Text } from '../common';

/** `compact` leaves room for a notice on a short window. */
export function BrandHeader({ compact }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Image aria-hidden source={logoImage} style={compact ? styles.compactLogo : styles.logo} />
      <Text role="heading" variant={compact ? 'title' : 'display'} style={styles.name}>
        Tenlo
      </Text>
      {!compact && (
        <Text centered maxFontSizeMultiplier={1.3} style={styles.tagline}>
          {t('auth.welcome.tagline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacingScale.lg,
  },
  logo: { width: 104, height: 104 },
  compactLogo: { width: 64, height: 64 },
  name: { marginTop: spacingScale.lg, marginBottom: spacingScale.xs },
  tagline: { maxWidth: 270, fontSize: 17, lineHeight: 24 },
});
