import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useConfirm } from '@/context/confirm';
import { useToast } from '@/context/toast';
import { useMe } from '@/hooks/use-me';
import { useRemovePhoto, useReorderPhotos } from '@/hooks/use-own-photos';
import { useIsUploadingPhotos, usePhotoUploads } from '@/hooks/use-photo-uploads';
import type { OwnPhoto } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';
import { getGridHeight, getSlotOrigin, getSlotSize, moveItem } from '@/utils/photo-grid';
import { DraggableSlot } from './DraggableSlot';
import { PhotoActionSheet } from './PhotoActionSheet';
import { EmptySlot, OwnPhotoSlot, UploadSlot } from './PhotoSlots';
import { PhotoViewer } from './PhotoViewer';

const SIDE_PADDING = 16;

/** The member's own photos, to add, reorder and remove. Each change is saved at once. */
export function PhotoEditor() {
  const { t } = useTranslation();
  const { photos, isSetupComplete } = useMe();
  const confirm = useConfirm();
  const showToast = useToast();
  const removePhoto = useRemovePhoto();
  const reorderPhotos = useReorderPhotos();
  const { uploads, addPhotos, retryUpload, discardUpload } = usePhotoUploads();
  // The server takes only an order that lists every photo, and an upload is about to add one.
  const canMove = !useIsUploadingPhotos() && photos.length > 1;
  const [draggedOrder, setDraggedOrder] = useState<OwnPhoto[]>();
  const [selectedId, setSelectedId] = useState<string>();
  const [viewerIndex, setViewerIndex] = useState<number>();

  const size = getSlotSize(useWindowDimensions().width - 2 * SIDE_PADDING);
  const selectedPhoto = photos.find(({ id }) => id === selectedId);
  const freeIndexes = Array.from({ length: limits.photoMaxCount }, (_, index) => index).slice(
    photos.length,
  );

  function movePhoto(photo: OwnPhoto, toIndex: number) {
    const ordered = moveItem(photos, photo, toIndex);
    if (ordered.indexOf(photo) !== photos.indexOf(photo)) reorderPhotos(ordered);
    setDraggedOrder(undefined);
  }

  async function confirmRemoval(photo: OwnPhoto) {
    if (isSetupComplete && photos.length === 1) {
      showToast({ message: t('errors.last_photo'), tone: 'error' });
      return;
    }
    const isConfirmed = await confirm({
      title: t('profile.photos.removeTitle'),
      message: t('profile.photos.removeMessage'),
      confirmLabel: t('profile.photos.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removePhoto(photo.id);
  }

  return (
    <View style={{ height: getGridHeight(size) }}>
      {photos.map((photo) => {
        const index = (draggedOrder ?? photos).findIndex(({ id }) => id === photo.id);
        return (
          <DraggableSlot
            key={photo.id}
            index={index}
            size={size}
            isEnabled={canMove}
            onHover={(toIndex) => setDraggedOrder(moveItem(photos, photo, toIndex))}
            onDrop={(toIndex) => movePhoto(photo, toIndex)}
          >
            <OwnPhotoSlot photo={photo} index={index} onPress={() => setSelectedId(photo.id)} />
          </DraggableSlot>
        );
      })}
      {freeIndexes.map((index, uploadIndex) => {
        const upload = uploads[uploadIndex];
        return (
          <View key={index} className="absolute" style={{ ...size, ...getSlotOrigin(size, index) }}>
            {upload ? (
              <UploadSlot
                upload={upload}
                onRetry={() => retryUpload(upload)}
                onDiscard={() => discardUpload(upload)}
              />
            ) : (
              <EmptySlot isNext={uploadIndex === uploads.length} onPress={addPhotos} />
            )}
          </View>
        );
      })}
      {selectedPhoto && (
        <PhotoActionSheet
          index={photos.indexOf(selectedPhoto)}
          photoCount={photos.length}
          canMove={canMove}
          onMove={(toIndex) => movePhoto(selectedPhoto, toIndex)}
          onView={() => setViewerIndex(photos.indexOf(selectedPhoto))}
          onRemove={() => confirmRemoval(selectedPhoto)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}
