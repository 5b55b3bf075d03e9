import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      className={mergeClasses('flex-row rounded-full bg-card p-1', className)}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            label={segment.label}
            haptic="selection"
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(segment.value)}
            className={mergeClasses(
              'min-h-9 shrink grow flex-row items-center justify-center gap-1.5 rounded-full px-3',
              isSelected ? 'bg-primary' : 'bg-transparent',
            )}
          >
            {segment.icon && (
              <Icon
                icon={segment.icon}
                size={15}
                color={isSelected ? 'primary-foreground' : 'muted-foreground'}
              />
            )}
            <Text
              variant="caption"
              numberOfLines={1}
              className={mergeClasses(
                'shrink font-semibold',
                isSelected ? 'text-primary-foreground' : 'text-muted-foreground',
              )}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
