import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const SECTION_COUNT = 4;

export function DocumentSkeleton() {
  return (
    <Skeleton className="gap-7">
      <SkeletonBlock className="h-20 rounded-card" />
      {Array.from({ length: SECTION_COUNT }, (_, index) => (
        <View key={index} className="gap-3">
          <SkeletonBlock className="h-4 w-2/5" />
          <SkeletonBlock className="h-3" />
          <SkeletonBlock className="h-3" />
          <SkeletonBlock className="h-3 w-3/5" />
        </View>
      ))}
    </Skeleton>
  );
}
