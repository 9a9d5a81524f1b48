import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text.js';

/** Shows `message`, if any, and announces it, which the alert role alone does not do on a phone. */
export function ErrorText({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="error">
      {message}
    </Text>
  );
}
