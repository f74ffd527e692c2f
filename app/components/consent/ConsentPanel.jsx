import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacingScale } from '../../constants/tokens';
import { ListRow, Panel, Text } from '../common';
import { Toggle } from './Toggle';

const ICONS = { data: 'document-text-outline', face: 'scan-outline' };

export function ConsentPanel({ kind, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <ListRow
        role="switch"
        aria-checked={value}
        icon={ICONS[kind]}
        title={t(`consent.${kind}.title`)}
        subtitle={t(`consent.${kind}.requirement`)}
        trailing={<Toggle isOn={value} />}
        onPress={() => onChange(!value)}
      />
      <Text variant="meta" color="body" style={styles.description}>
        {t(`consent.${kind}.description`)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  description: { margin: sizes.rowPadding, marginTop: -spacingScale.xs },
});
