import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function BubblesSkeleton() {
  return (
    <View className="flex-1 justify-end overflow-hidden p-4">
      <Skeleton className="gap-2.5">
        <SkeletonBlock className="h-16 w-3/4 rounded-bubble rounded-bl" />
        <SkeletonBlock className="h-10 w-1/2 self-end rounded-bubble rounded-br bg-primary-tint" />
        <SkeletonBlock className="h-10 w-2/5 rounded-bubble rounded-bl" />
        <SkeletonBlock className="h-16 w-2/3 self-end rounded-bubble rounded-br bg-primary-tint" />
        <SkeletonBlock className="h-10 w-3/5 rounded-bubble rounded-bl" />
      </Skeleton>
    </View>
  );
}
