import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** The error under a form control. VoiceOver has no live regions, so it is announced explicitly. */
export function FieldError({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="caption" color="bad">
      {message}
    </Text>
  );
}
