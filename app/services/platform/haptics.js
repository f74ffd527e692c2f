import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

const CUE_DURATION_MS = 150;

export const haptics = {
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),

  /**
   * For a user who is not looking at the screen. iOS can drop a haptic while the camera runs or in
   * Low Power Mode, and Android plays the heaviest one at 27% amplitude.
   */
  playCue: () => Vibration.vibrate(CUE_DURATION_MS),
};
