import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { getEmptyPhotoKinds } from '../../utils/getEmptyPhotoKinds';
import { PermissionSteps, Text } from '../common';
import { ButtonRow } from './ButtonRow';
import { PhotoSlot } from './PhotoSlot';
import { WizardStep } from './WizardStep';

export function PhotosStep({ draft, wizard, onDiscard }) {
  const { t } = useTranslation();
  const isCameraDenied = useCameraPermission().status === 'denied';
  const totalCount = PHOTO_KINDS.length;
  const takenCount = totalCount - getEmptyPhotoKinds(draft.photos).length;

  const footer = (
    <ButtonRow
      secondary={{ label: t('common.back'), onPress: wizard.goBack }}
      primary={{
        label: t('common.continue'),
        disabled: takenCount < totalCount,
        onPress: () => wizard.goToStep('review'),
      }}
    />
  );

  return (
    <WizardStep step="photos" onDiscard={onDiscard} footer={footer}>
      {isCameraDenied && takenCount < totalCount ? (
        <PermissionSteps kind="camera" message={t('enroll.photos.cameraDenied')} />
      ) : (
        <Text>
          {takenCount > 0
            ? t('enroll.photos.progress', { takenCount, totalCount })
            : t('enroll.photos.none')}
        </Text>
      )}
      <View style={styles.grid}>
        {PHOTO_KINDS.map((kind) => (
          <PhotoSlot
            key={kind}
            kind={kind}
            fileName={draft.photos[kind]}
            disabled={isCameraDenied && !draft.photos[kind]}
            onPress={() => wizard.openCamera(kind)}
            style={styles.slot}
          />
        ))}
      </View>
    </WizardStep>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.md },
  slot: { width: '40%', flexGrow: 1 },
});
