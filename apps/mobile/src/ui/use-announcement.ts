import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes screen readers speak `text` whenever it changes to a non-null value. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) announceText(text);
  }, [text]);
}

function announceText(text: string): void {
  // Without `queue`, VoiceOver's own speech and the announcement interrupt each other.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}
