import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { ProgressBar, Text } from '../common';

/** `photoCount` is the number of photos that the server has. */
export function UploadProgress({ photoCount, style }) {
  const { t } = useTranslation();
  const totalCount = PHOTO_KINDS.length;
  const label = t('drafts.progress', { photoCount, totalCount });

  return (
    <View style={[styles.progress, style]}>
      <ProgressBar label={label} completed={photoCount} total={totalCount} />
      <Text aria-hidden variant="meta" centered tabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacingScale.sm },
});
