import { IMEI_LENGTH } from '@tenlo/domain/imei';
import { useTranslation } from 'react-i18next';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useImeiField } from '../../hooks/useImeiField';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Button, Text, TextField } from '../common';
import { WaitingDraftsNotice } from '../drafts/WaitingDraftsNotice';
import { ImeiScanner } from './ImeiScanner';
import { WizardStep } from './WizardStep';

export function ImeiStep({ draft, wizard, onDiscard }) {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const isCompact = useIsShortWindow();
  const { text, imei, error, digitCount, changeText, finishEditing } = useImeiField(draft?.imei);

  function submitImei() {
    if (imei) wizard.enterImei(imei);
    else finishEditing();
  }

  const field = (
    <TextField
      tabular
      label={cameraAccess.isCameraDenied ? t('enroll.imei.type') : t('enroll.imei.typeInstead')}
      aria-label={t('device.imei')}
      placeholder={t('enroll.imei.placeholder')}
      hint={t('enroll.imei.hint')}
      error={error && t(`enroll.imei.errors.${error}`)}
      trailing={
        digitCount !== null && (
          <Text tabular variant="meta" color={imei ? 'success' : 'hint'} maxFontSizeMultiplier={1}>
            {`${digitCount}/${IMEI_LENGTH}`}
          </Text>
        )
      }
      value={text}
      onChangeText={changeText}
      onBlur={finishEditing}
      onSubmitEditing={submitImei}
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
    />
  );

  return (
    <WizardStep
      step="imei"
      onDiscard={onDiscard}
      footer={<Button label={t('enroll.imei.check')} disabled={!imei} onPress={submitImei} />}
    >
      <ImeiScanner
        cameraAccess={cameraAccess}
        onImei={wizard.enterImei}
        // After Back, the barcode that was just read is usually still in view.
        ignoredImei={draft?.imei}
        deniedMessage={t('enroll.imei.cameraDenied')}
      >
        {field}
      </ImeiScanner>
      {!draft && !isCompact && <WaitingDraftsNotice />}
    </WizardStep>
  );
}
