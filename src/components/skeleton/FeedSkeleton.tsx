import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { CardHeaderSkeleton } from './CardHeaderSkeleton';

const CARD_KINDS = ['status', 'photo', 'status'];

export function FeedSkeleton() {
  return (
    <Skeleton className="gap-3">
      {CARD_KINDS.map((kind, index) => (
        <Card key={index} className="gap-3 p-3.5">
          <CardHeaderSkeleton avatarClassName="size-10" />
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
