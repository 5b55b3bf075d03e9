import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function InviteSkeleton() {
  return (
    <Skeleton className="items-center gap-4 pt-2">
      <SkeletonBlock className="size-24" />
      <SkeletonBlock className="h-5 w-4/5" />
      <SkeletonBlock className="h-3.5 w-3/5" />
      <SkeletonBlock className="mt-4 h-40 self-stretch rounded-card" />
    </Skeleton>
  );
}
