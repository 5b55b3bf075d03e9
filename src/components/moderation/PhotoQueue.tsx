import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFallback } from '@/components/containers/QueryFallback';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { PhotoQueueSkeleton } from '@/components/skeleton/ModerationSkeletons';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useBottomGap } from '@/hooks/use-insets';
import { usePhotoDecision, usePhotoQueue } from '@/hooks/use-moderation';
import { PhotoReview } from './PhotoReview';

const UPCOMING_COUNT = 5;
const upcomingStyle = { width: 40, height: 50, borderRadius: 10 };

/** One photo at a time. A decision shows the next without waiting for the server. */
export function PhotoQueue({ onShowReports }: { onShowReports(): void }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomGap();
  const query = usePhotoQueue();
  const { mutate } = usePhotoDecision();
  const [photo, ...laterPhotos] = query.data ?? [];

  if (!photo) {
    const isEmpty = query.data !== undefined && !query.hasNextPage;
    return (
      <ScrollBody>
        {isEmpty ? (
          <EmptyState
            illustration="camera"
            title={t('moderation.photos.emptyTitle')}
            message={t('moderation.photos.emptyMessage')}
          >
            <Button label={t('moderation.photos.emptyAction')} onPress={onShowReports} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} skeleton={<PhotoQueueSkeleton />} />
        )}
      </ScrollBody>
    );
  }

  return (
    <View className="flex-1 gap-3 px-4" style={{ paddingBottom }}>
      <OfflineBanner />
      {laterPhotos.length > 0 && (
        <View aria-hidden className="flex-row items-center gap-1.5">
          <Text variant="small" className="flex-1 font-semibold text-muted-foreground">
            {t('moderation.photos.upNext')}
          </Text>
          {/* The full size, so that each is downloaded before its turn. */}
          {laterPhotos.slice(0, UPCOMING_COUNT).map((laterPhoto) => (
            <AuthorizedImage
              key={laterPhoto.id}
              photo={laterPhoto}
              size="full"
              style={upcomingStyle}
            />
          ))}
        </View>
      )}
      <PhotoReview
        key={photo.id}
        photo={photo}
        onDecide={(decision) => mutate({ id: photo.id, decision })}
      />
    </View>
  );
}
