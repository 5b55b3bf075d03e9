import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import type { EvidencePhoto } from '@/services/generated/api';
import { mergeClasses } from '@/utils/class-names';

interface EvidencePhotosProps {
  photos: EvidencePhoto[];
  reportedPhotoId: string | null;
  /** Makes the photos a choice of one. */
  selectedPhoto?: EvidencePhoto;
  onPress(photo: EvidencePhoto): void;
}

export function EvidencePhotos({
  photos,
  reportedPhotoId,
  selectedPhoto,
  onPress,
}: EvidencePhotosProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => {
        const isSelected = photo.id === selectedPhoto?.id;
        return (
          <Touchable
            key={photo.id}
            role={selectedPhoto ? 'radio' : 'button'}
            aria-checked={selectedPhoto && isSelected}
            label={t('moderation.reports.photo', { position: index + 1 })}
            onPress={() => onPress(photo)}
            className="h-[95px] w-[76px] overflow-hidden rounded-tile"
          >
            <AuthorizedImage photo={photo} size="tile" style={{ flex: 1 }} />
            <View
              className={mergeClasses(
                'absolute inset-0 items-center justify-end rounded-tile pb-1',
                selectedPhoto && (isSelected ? 'border-[3px] border-primary' : 'bg-overlay/50'),
              )}
            >
              {photo.sourcePhotoId === reportedPhotoId && (
                <Badge label={t('moderation.reports.reportedMark')} className="px-1.5" />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
