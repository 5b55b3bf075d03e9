import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { playHaptic, type HapticEffect } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress?: () => void;
  haptic?: HapticEffect;
  children?: ReactNode;
}

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({ label, haptic, onPress, className, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses('active:opacity-70', className)}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress?.();
      }}
      {...props}
    />
  );
}
