import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { Text } from './Text';

/**
 * This platform's steps to lift a restriction, with Open settings. `kind` is `camera`,
 * `location_denied`, `location_disabled` or `location_approximate`.
 */
export function PermissionSteps({ kind, message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  const title = t(`permissions.${kind}.title`);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const steps = t(`permissions.${kind}.${platform}`, { returnObjects: true });
  useAnnouncement(title);

  return (
    <Panel>
      <ListRow
        icon={kind === 'camera' ? 'camera-outline' : 'location-outline'}
        tone="warning"
        title={title}
        subtitle={message}
      />
      <View style={styles.content}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <Text variant="tag" color="body" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.instruction}>{step}</Text>
          </View>
        ))}
        <Button
          compact
          variant="secondary"
          icon="settings-outline"
          label={t('permissions.openSettings')}
          onPress={
            kind === 'location_disabled' ? system.openLocationSettings : system.openAppSettings
          }
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacingScale.sm, padding: sizes.rowPadding, paddingTop: 0 },
  step: { flexDirection: 'row', gap: spacingScale.md },
  number: {
    width: 24,
    height: 24,
    marginHorizontal: spacingScale.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.recessed,
  },
  instruction: { flex: 1, paddingTop: 1 },
  button: { marginTop: spacingScale.xs },
}));
