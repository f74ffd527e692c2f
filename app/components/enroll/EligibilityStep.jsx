import { useNavigation } from '@react-navigation/native';
import { formatImei } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useEligibility } from '../../hooks/useEligibility';
import { getDeviceName } from '../../utils/getDeviceName';
import { getEmptyPhotoKinds } from '../../utils/getEmptyPhotoKinds';
import { DetailRow, ListRow, Panel } from '../common';
import { HandoverWarning } from '../drafts/HandoverWarning';
import { ButtonRow } from './ButtonRow';
import { EligibilityResult } from './EligibilityResult';
import { PhotosNotice } from './PhotosNotice';
import { WizardStep } from './WizardStep';

export function EligibilityStep({ draft, wizard, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status: cameraStatus } = useCameraPermission();
  const { result, reason, cachedDevice, retryCheck } = useEligibility(draft);
  const isGuarded = useDoubleTapGuard();
  const [emptyKind] = getEmptyPhotoKinds(draft.photos);
  const isRefused = result === 'ineligible' || result === 'duplicate_draft';

  function continueToPhotos() {
    wizard.goToStep('photos');
    if (emptyKind && cameraStatus !== 'denied') wizard.openCamera(emptyKind);
  }

  const restartButton = {
    icon: 'barcode-outline',
    label: t('enroll.eligibility.scanAnother'),
    disabled: isGuarded,
    onPress: onDiscard,
  };
  const continueButton = {
    icon: emptyKind && 'camera-outline',
    label: emptyKind ? t('enroll.eligibility.takePhotos') : t('common.continue'),
    disabled: isGuarded || result === 'checking',
    onPress: continueToPhotos,
  };
  const footer = (
    <ButtonRow
      secondary={{ label: t('common.back'), onPress: wizard.goBack }}
      primary={isRefused ? restartButton : continueButton}
    />
  );

  return (
    <WizardStep step="eligibility" onDiscard={onDiscard} footer={footer}>
      {result === 'deferred' && <HandoverWarning />}
      <Panel dividers="text">
        <EligibilityResult result={result} reason={reason} onRetry={retryCheck} />
        {result === 'eligible' && (
          <DetailRow label={t('enroll.fields.brand')} value={draft.brand} />
        )}
        {result === 'eligible' && (
          <DetailRow label={t('enroll.fields.model')} value={draft.model} />
        )}
        <DetailRow tabular label={t('device.imei')} value={formatImei(draft.imei)} />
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
      {!isRefused && result !== 'checking' && <PhotosNotice draft={draft} />}
    </WizardStep>
  );
}
