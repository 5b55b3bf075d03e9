import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { mergeClasses } from '@/utils/class-names';

/** Pulses the blocks inside it, and announces them as one loading element. */
export function Skeleton({ className, children }: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className, ...props }: ViewProps) {
  return <View className={mergeClasses('rounded-full bg-card', className)} {...props} />;
}
