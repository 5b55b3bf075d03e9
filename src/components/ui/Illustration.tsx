import { Image } from 'expo-image';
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
