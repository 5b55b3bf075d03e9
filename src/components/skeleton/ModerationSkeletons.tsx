import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ReportQueueSkeleton() {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-96 rounded-card" />
      <SkeletonBlock className="h-20 rounded-card" />
      <SkeletonBlock className="h-20 rounded-card" />
    </Skeleton>
  );
}

export function PhotoQueueSkeleton() {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="aspect-[4/5] w-full rounded-card" />
      <SkeletonBlock className="h-12 w-3/5" />
      <SkeletonBlock className="h-[52px]" />
    </Skeleton>
  );
}
