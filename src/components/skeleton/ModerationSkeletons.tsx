import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { CardHeaderSkeleton } from './CardHeaderSkeleton';

export function ReportQueueSkeleton() {
  return (
    <Skeleton className="gap-3">
      <Card className="gap-3">
        <CardHeaderSkeleton />
        <SkeletonBlock className="h-14 w-4/5 rounded-bubble bg-primary-tint" />
        <SkeletonBlock className="h-[95px] w-[76px] rounded-tile bg-primary-tint" />
        <SkeletonBlock className="h-11 bg-primary-tint" />
        <SkeletonBlock className="h-11 bg-primary-tint" />
      </Card>
      <Card>
        <CardHeaderSkeleton />
      </Card>
    </Skeleton>
  );
}

export function PhotoQueueSkeleton() {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="aspect-[4/5] w-full rounded-card" />
      <CardHeaderSkeleton />
      <SkeletonBlock className="h-[52px]" />
    </Skeleton>
  );
}
