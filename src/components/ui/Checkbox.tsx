import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** Replaces the visible label, for text with links. A screen reader reaches them separately. */
  children?: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, children }: CheckboxProps) {
  const toggleChecked = () => onChange(!isChecked);
  return (
    <View className="flex-row items-center">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        label={label}
        haptic="selection"
        hitSlop={{ left: 8 }}
        onPress={toggleChecked}
        className="h-11 w-9 justify-center"
      >
        <View
          className={mergeClasses(
            'size-6 items-center justify-center rounded-lg border-2',
            isChecked ? 'border-primary bg-primary' : 'border-muted-foreground',
          )}
        >
          {isChecked && <Icon icon={Check} size={16} color="primary-foreground" />}
        </View>
      </Touchable>
      <Text className="flex-1 py-2.5 text-[14px]" onPress={toggleChecked} suppressHighlighting>
        {children ?? label}
      </Text>
    </View>
  );
}
