import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// A browser's screen reader speaks role="alert" by itself, and a phone's has to be told.
export function useAnnouncement(words) {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
