import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';

/** A one-line status strip. */
export function Banner({
  icon,
  message,
  className,
}: {
  icon: LucideIcon;
  message: string;
  className?: string;
}) {
  return (
    <View
      role="status"
      className={mergeClasses(
        'min-h-9 flex-row items-center justify-center gap-2 rounded-bubble bg-premium-tint px-3 py-1.5',
        className,
      )}
    >
      <Icon icon={icon} size={16} color="premium" />
      <Text variant="caption" className="shrink font-semibold text-premium">
        {message}
      </Text>
    </View>
  );
}
