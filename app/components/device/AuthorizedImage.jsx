import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const FADE_MS = 150;

/** Fills its parent. Photos are not cached on disk, where they would outlive the sign-in. */
export function AuthorizedImage({ label = '', ...props }) {
  return (
    <Image
      accessibilityLabel={label}
      cachePolicy="memory"
      transition={FADE_MS}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
