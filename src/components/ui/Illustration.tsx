import { Image } from 'expo-image';
import { View } from 'react-native';
import { illustrations, type IllustrationName } from '@/constants/illustrations';

export function Illustration({ name, size }: { name: IllustrationName; size: number }) {
  return (
    <Image
      source={illustrations[name]}
      style={{ width: size, height: size }}
      aria-hidden
      accessibilityLabel=""
    />
  );
}

/** The large illustration of a full-screen state, on a tinted disc. */
export function HeroIllustration({ name }: { name: IllustrationName }) {
  return (
    <View className="size-36 items-center justify-center rounded-full bg-primary-tint">
      <Illustration name={name} size={88} />
    </View>
  );
}
