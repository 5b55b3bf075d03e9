import { View } from 'react-native';
import { CELL_PADDING, COLUMN_COUNT } from '@/components/discover/grid-layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const ROW_COUNT = 5;

export function GridSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
            <View key={columnIndex} className="flex-1" style={{ padding: CELL_PADDING }}>
              <SkeletonBlock className="aspect-[4/5] justify-end gap-2 rounded-tile p-2">
                <SkeletonBlock className="h-2.5 w-2/3 bg-primary-tint" />
                <SkeletonBlock className="h-2 w-1/3 bg-primary-tint" />
              </SkeletonBlock>
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
