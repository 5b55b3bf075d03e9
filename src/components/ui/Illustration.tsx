import { Image } from 'expo-image';
import { View } from 'react-native';
import { illustrations, type IllustrationName } from '@/constants/illustrations';
import { useIsCompact } from '@/hooks/use-is-compact';
import { mergeClasses } from '@/utils/class-names';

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
  const isCompact = useIsCompact();
  return (
    <View
      className={mergeClasses(
        'items-center justify-center rounded-full bg-primary-tint',
        isCompact ? 'size-24' : 'size-36',
      )}
    >
      <Illustration name={name} size={isCompact ? 60 : 88} />
    </View>
  );
}
