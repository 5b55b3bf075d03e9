import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function WalletSkeleton() {
  return (
    <Skeleton className="gap-4">
      <SkeletonBlock className="h-28 rounded-card" />
      <SkeletonBlock className="h-3.5 w-24" />
      <View className="flex-row gap-2.5">
        <SkeletonBlock className="h-28 flex-1 rounded-card" />
        <SkeletonBlock className="h-28 flex-1 rounded-card" />
        <SkeletonBlock className="h-28 flex-1 rounded-card" />
      </View>
      <SkeletonBlock className="h-3.5 w-24" />
      <SkeletonBlock className="h-40 rounded-card" />
    </Skeleton>
  );
}

export function PointHistorySkeleton() {
  return (
    <Skeleton className="gap-5 pt-3">
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-3.5 w-2/5" />
          <SkeletonBlock className="h-3 w-1/5" />
        </View>
      ))}
    </Skeleton>
  );
}
