import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacingScale } from '../../constants/tokens';
import { ButtonRow } from './ButtonRow';
import { DraftPhoto } from './DraftPhoto';

/** A portrait photo is cropped as the camera showed it. A landscape one is shown whole. */
export function PhotoPreview({ kind, fileName, selector, onRetake, onKeep }) {
  const { t } = useTranslation();
  const [isLandscape, setIsLandscape] = useState(false);

  return (
    <>
      <DraftPhoto
        fileName={fileName}
        label={t(`enroll.capture.titles.${kind}`)}
        contentFit={isLandscape ? 'contain' : 'cover'}
        onLoad={({ source }) => setIsLandscape(source.width > source.height)}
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
