import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RowsSkeleton } from './RowsSkeleton';

export function ViewersSkeleton() {
  return (
    <View className="gap-2">
      <View aria-hidden>
        <Skeleton>
          <SkeletonBlock className="h-[94px] rounded-card" />
        </Skeleton>
      </View>
      <RowsSkeleton rowCount={7} />
    </View>
  );
}
