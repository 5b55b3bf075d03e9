import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalPhoto } from '@/adapters/photo-files';
import { useDependencies } from '@/context/dependencies';
import { chatKeys } from '@/services/chat-keys';
import { useErrorToast } from './use-error-toast';

/** Picks a photo, holds it for a preview, and queues it when the member confirms. */
export function usePhotoMessage(recipientId: string) {
  const { photoFiles, outbox } = useDependencies();
  const showError = useErrorToast();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);

  async function pickPhoto() {
    const [pickedPhoto] = await photoFiles.pick(1);
    if (!pickedPhoto) return;
    setPhoto(
      await photoFiles.compress(pickedPhoto).finally(() => photoFiles.remove(pickedPhoto.uri)),
    );
  }

  async function queuePhoto({ uri, width, height }: LocalPhoto) {
    setPhoto(null);
    const fileKey = await photoFiles.keep(uri);
    outbox.enqueue('message', { recipientId, kind: 'photo', photo: { fileKey, width, height } });
  }

  return {
    photo,
    pick: () => pickPhoto().catch(showError),
    send: () => photo && queuePhoto(photo).catch(showError),
    cancel() {
      if (photo) photoFiles.remove(photo.uri);
      setPhoto(null);
    },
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
