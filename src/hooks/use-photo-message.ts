import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { LocalPhoto } from '@/adapters/photo-files';
import { useDependencies } from '@/context/dependencies';
import { chatKeys } from '@/services/chat-keys';
import { useErrorToast } from './use-error-toast';

/** Picks a photo, holds it for a preview, and queues it when the member confirms. */
export function usePhotoMessage(recipientId: string) {
  const { photoFiles, outbox } = useDependencies();
  const showError = useErrorToast();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const queuedPhoto = useRef<LocalPhoto>(null);

  // However the preview ends, a photo that was not queued leaves no file behind.
  useEffect(
    () => () => {
      if (photo && photo !== queuedPhoto.current) photoFiles.remove(photo.uri);
    },
    [photo, photoFiles],
  );

  async function pickPhoto() {
    const [pickedPhoto] = await photoFiles.pick(1);
    if (!pickedPhoto) return;
    const removePickedFile = () => photoFiles.remove(pickedPhoto.uri);
    setPhoto(await photoFiles.compress(pickedPhoto).finally(removePickedFile));
  }

  async function queuePhoto() {
    if (!photo || photo === queuedPhoto.current) return;
    queuedPhoto.current = photo;
    setPhoto(null);
    const { uri, width, height } = photo;
    const fileKey = await photoFiles.keep(uri);
    outbox.enqueue('message', { recipientId, kind: 'photo', photo: { fileKey, width, height } });
  }

  return {
    photo,
    pick: () => pickPhoto().catch(showError),
    send: () => queuePhoto().catch(showError),
    cancel: () => setPhoto(null),
  };
}

/** The uploaded fraction of a queued photo; undefined before its upload starts. */
export function useUploadProgress(clientId: string): number | undefined {
  return useQuery<number>({
    queryKey: chatKeys.uploadProgress(clientId),
    queryFn: skipToken,
    gcTime: 0,
  }).data;
}
