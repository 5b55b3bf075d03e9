import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

/** Stands in for a profile's bio, tags and details, and with `hasHeading` for its name too. */
export function ProfileDetailsSkeleton({ hasHeading = false }: { hasHeading?: boolean }) {
  return (
    <Skeleton className="gap-3">
      {hasHeading && (
        <View className="gap-3 py-2.5">
          <SkeletonBlock className="h-6 w-1/2" />
          <SkeletonBlock className="h-3.5 w-3/5" />
        </View>
      )}
      <SkeletonBlock className="h-3.5" />
      <SkeletonBlock className="h-3.5 w-4/5" />
      <View className="flex-row gap-2 py-1.5">
        <SkeletonBlock className="h-9 w-24" />
        <SkeletonBlock className="h-9 w-20" />
        <SkeletonBlock className="h-9 w-20" />
      </View>
      <SkeletonBlock className="h-3.5 w-3/5" />
      <SkeletonBlock className="h-3.5 w-2/5" />
    </Skeleton>
  );
}
