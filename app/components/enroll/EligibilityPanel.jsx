import { useNavigation } from '@react-navigation/native';
import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { getDeviceName } from '../../utils/getDeviceName';
import { ValueRow, ListRow, Panel } from '../common';
import { EligibilityResult } from './EligibilityResult';

/** Shows the `eligibility` of useEligibility, and links to the device or draft that has the IMEI. */
export function EligibilityPanel({ draft, eligibility }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, reason, cachedDevice, retryCheck } = eligibility;

  return (
    <Panel dividers="text">
      <EligibilityResult result={result} reason={reason} onRetry={retryCheck} />
      {result === 'eligible' && <ValueRow label={t('enroll.fields.brand')} value={draft.brand} />}
      {result === 'eligible' && <ValueRow label={t('enroll.fields.model')} value={draft.model} />}
      <ValueRow tabular label={t('device.imei')} value={formatImei(draft.imei)} />
      {result === 'ineligible' && cachedDevice && (
        <ListRow
          icon="phone-portrait-outline"
          tone="brand"
          title={getDeviceName(cachedDevice)}
          subtitle={cachedDevice.customerRef}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: cachedDevice.id })}
        />
      )}
      {result === 'duplicate_draft' && (
        <ListRow
          icon="cloud-upload-outline"
          tone="brand"
          title={t('drafts.open')}
          onPress={() => navigation.navigate('Drafts')}
        />
      )}
    </Panel>
  );
}
