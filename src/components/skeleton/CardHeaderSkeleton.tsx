import { View } from 'react-native';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { mergeClasses } from '@/utils/class-names';

/** Stands in for the avatar, name and subtitle at the top of a card. */
export function CardHeaderSkeleton({ avatarClassName = 'size-12' }: { avatarClassName?: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className={mergeClasses('bg-primary-tint', avatarClassName)} />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-2/5 bg-primary-tint" />
        <SkeletonBlock className="h-3 w-3/5 bg-primary-tint" />
      </View>
    </View>
  );
}
