import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

function MemberRowSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="size-12 bg-primary-tint" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-2/5 bg-primary-tint" />
        <SkeletonBlock className="h-3 w-3/5 bg-primary-tint" />
      </View>
    </View>
  );
}

export function ReportQueueSkeleton() {
  return (
    <Skeleton className="gap-3">
      <Card className="gap-3">
        <MemberRowSkeleton />
        <SkeletonBlock className="h-14 w-4/5 rounded-bubble bg-primary-tint" />
        <SkeletonBlock className="h-[95px] w-[76px] rounded-tile bg-primary-tint" />
        <SkeletonBlock className="h-11 bg-primary-tint" />
        <SkeletonBlock className="h-11 bg-primary-tint" />
      </Card>
      <Card>
        <MemberRowSkeleton />
      </Card>
    </Skeleton>
  );
}

export function PhotoQueueSkeleton() {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="aspect-[4/5] w-full rounded-card" />
      <MemberRowSkeleton />
      <SkeletonBlock className="h-[52px]" />
    </Skeleton>
  );
}
