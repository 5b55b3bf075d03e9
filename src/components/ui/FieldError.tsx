import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Text } from './Text';

export function FieldError({
  message,
  className,
}: {
  message?: string | null;
  className?: string;
}) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text
      role="alert"
      variant="caption"
      className={mergeClasses('font-medium text-destructive', className)}
    >
      {message}
    </Text>
  );
}
