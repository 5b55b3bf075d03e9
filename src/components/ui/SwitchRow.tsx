import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from '@/utils/class-names';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  labelClassName?: string;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
  labelClassName,
}: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={description}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-4 py-1.5"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" className={mergeClasses('font-medium', labelClassName)}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" className="text-muted-foreground">
            {description}
          </Text>
        )}
      </View>
      <View
        className={mergeClasses(
          'h-7 w-12 items-start rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-border',
          disabled && 'opacity-50',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
