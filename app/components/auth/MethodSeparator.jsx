import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from '../common';

export function MethodSeparator() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text variant="meta">{t('auth.signIn.orEmail')}</Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    marginVertical: spacingScale.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));
