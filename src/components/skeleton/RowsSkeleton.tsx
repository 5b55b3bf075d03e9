import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

/** Stands in for a list of rows with avatars. */
export function RowsSkeleton({ rowCount = 8 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-[7px]">
          <SkeletonBlock className="size-14" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-2/5" />
            <SkeletonBlock className="h-3 w-3/5" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
