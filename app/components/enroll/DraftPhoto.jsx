import { Image } from 'expo-image';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';

/** A photo of a draft, decorative without a `label`. A disk cache would outlive the draft. */
export function DraftPhoto({ fileName, label = '', style, ...props }) {
  const styles = useStyles();
  const { fileStorage } = useServices();
  return (
    <Image
      source={{ uri: fileStorage.getPhotoUri(fileName) }}
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={[styles.photo, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { backgroundColor: colors.recessed },
}));
