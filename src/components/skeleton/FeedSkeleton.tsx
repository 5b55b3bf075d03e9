import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const CARD_KINDS = ['status', 'photo', 'status'];

export function FeedSkeleton() {
  return (
    <Skeleton className="gap-3">
      {CARD_KINDS.map((kind, index) => (
        <Card key={index} className="gap-3 p-3.5">
          <View className="flex-row items-center gap-2.5">
            <SkeletonBlock className="size-10 bg-primary-tint" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-2/5 bg-primary-tint" />
              <SkeletonBlock className="h-2.5 w-1/4 bg-primary-tint" />
            </View>
          </View>
          {kind === 'photo' ? (
            <SkeletonBlock className="aspect-[6/5] w-full rounded-tile bg-primary-tint" />
          ) : (
            <>
              <SkeletonBlock className="h-3 bg-primary-tint" />
              <SkeletonBlock className="h-3 w-3/5 bg-primary-tint" />
            </>
          )}
        </Card>
      ))}
    </Skeleton>
  );
}
