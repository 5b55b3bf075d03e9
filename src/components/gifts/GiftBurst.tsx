import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { useTheme } from '@/context/theme';

const SIZE = 84;
const BURST = { duration: 1100, easing: Easing.out(Easing.quad) };
const PARTICLE_COUNT = 10;

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const isLarge = index % 2 === 0;
  const style = useAnimatedStyle(() => {
    const distance = progress.get() * SIZE * (isLarge ? 0.7 : 0.55);
    return {
      opacity: interpolate(progress.get(), [0, 0.3, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance },
        { scale: isLarge ? 1 : 0.7 },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.particle,
        { backgroundColor: isLarge ? colors.accent : colors.primary },
        style,
      ]}
    />
  );
}

/** On mount, the illustration pops and sways in a ring of confetti. Reduced motion skips to the end. */
export function GiftBurst({ illustration }: { illustration: IllustrationName }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST)), [progress]);
  const style = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.45, 1], [0.4, 1.15, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 0.4, 0.65, 0.85, 1], [0, -12, 9, -4, 0])}deg` },
    ],
  }));
  return (
    <View className="items-center justify-center">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={style}>
        <Illustration name={illustration} size={SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', width: 8, height: 8, borderRadius: 4 },
});
