import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { ButtonRow } from './ButtonRow';
import { DraftPhoto } from './DraftPhoto';

export function PhotoPreview({ kind, fileName, selector, onRetake, onKeep }) {
  const { t } = useTranslation();
  return (
    <>
      <DraftPhoto
        fileName={fileName}
        label={t(`enroll.capture.titles.${kind}`)}
        contentFit="contain"
        style={styles.photo}
      />
      {selector}
      <ButtonRow
        secondary={{ icon: 'refresh', label: t('enroll.capture.retake'), onPress: onRetake }}
        primary={{ icon: 'checkmark', label: t('enroll.capture.keep'), onPress: onKeep }}
        style={styles.buttons}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.card },
  buttons: { paddingVertical: spacingScale.md },
});
