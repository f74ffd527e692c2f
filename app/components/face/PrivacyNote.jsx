import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../common';

export function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" size={14} color="hint" />
      <Text variant="meta" style={styles.text}>
        {t('face.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: 4,
  },
  text: { flexShrink: 1 },
});
