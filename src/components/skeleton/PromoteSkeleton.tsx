import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function PromoteSkeleton() {
  return (
    <Skeleton className="gap-4">
      <View className="flex-row gap-1.5">
        <SkeletonBlock className="aspect-[4/5] flex-1 rounded-tile" />
        <SkeletonBlock className="aspect-[4/5] flex-1 rounded-tile" />
        <SkeletonBlock className="aspect-[4/5] flex-1 rounded-tile" />
      </View>
      <SkeletonBlock className="h-4 w-3/5" />
      <SkeletonBlock className="h-3.5 w-4/5" />
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
    </Skeleton>
  );
}
