import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to screen reader users whenever it changes to a non-empty value. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
