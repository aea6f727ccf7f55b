import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import Text from '../ui/Text';

export default function FieldError({ message, isCentered }) {
  // The live region announces on Android only.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="captionStrong"
      color="error"
      isCentered={isCentered}
    >
      {message}
    </Text>
  );
}
