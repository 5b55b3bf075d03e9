import { mergeClasses } from '@/utils/class-names';
import { Text } from './Text';

export function FieldError({
  message,
  className,
}: {
  message?: string | null;
  className?: string;
}) {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      className={mergeClasses('font-medium text-destructive', className)}
    >
      {message}
    </Text>
  );
}
