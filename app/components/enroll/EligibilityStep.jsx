import { useTranslation } from 'react-i18next';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useEligibility } from '../../hooks/useEligibility';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getEmptyPhotoKinds } from '../../utils/getEmptyPhotoKinds';
import { hasPhotos } from '../../utils/hasPhotos';
import { Notice } from '../common';
import { HandoverWarning } from '../drafts/HandoverWarning';
import { ButtonRow } from './ButtonRow';
import { EligibilityPanel } from './EligibilityPanel';
import { WizardStep } from './WizardStep';

export function EligibilityStep({ draft, wizard, onDiscard }) {
  const { t } = useTranslation();
  const { status: cameraStatus } = useCameraPermission();
  const eligibility = useEligibility(draft);
  const isGuarded = useDoubleTapGuard();
  const isCompact = useIsShortWindow();

  const { result } = eligibility;
  const [emptyKind] = getEmptyPhotoKinds(draft.photos);
  const isRefused = result === 'ineligible' || result === 'duplicate_draft';
  const canContinue = result === 'eligible' || result === 'deferred';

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
    disabled: isGuarded || !canContinue,
    onPress: continueToPhotos,
  };
  const footer = (
    <ButtonRow
      secondary={{ label: t('common.back'), onPress: wizard.goBack }}
      primary={isRefused ? restartButton : continueButton}
    />
  );

  const renderPhotosNotice = (variant) => (
    <Notice
      title={t(`enroll.eligibility.photos.${variant}.title`)}
      message={t(`enroll.eligibility.photos.${variant}.message`)}
    />
  );

  return (
    <WizardStep step="eligibility" onDiscard={onDiscard} footer={footer}>
      {result === 'deferred' && <HandoverWarning />}
      {canContinue && hasPhotos(draft) && renderPhotosNotice('kept')}
      <EligibilityPanel draft={draft} eligibility={eligibility} />
      {canContinue && !hasPhotos(draft) && !isCompact && renderPhotosNotice('next')}
    </WizardStep>
  );
}
