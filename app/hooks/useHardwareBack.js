import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back action with `onBack` while the screen is focused and `isEnabled`. */
export function useHardwareBack(onBack, isEnabled = true) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
