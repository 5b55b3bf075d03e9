import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { LocalPhoto } from '@/adapters/photo-files';
import { useDependencies } from '@/context/dependencies';
import { limits } from '@/services/generated/constants';
import { uploadPhoto } from '@/services/photos.service';
import { isRetryable, RequestError } from '@/services/request-error';
import { useErrorToast } from './use-error-toast';
import { useMe } from './use-me';
import { OWN_PHOTOS_SCOPE, updateCachedPhotos } from './use-own-photos';

const UPLOAD_MUTATION_KEY = ['profile-photo-upload'];

export interface PhotoUpload {
  clientId: string;
  photo: LocalPhoto;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

export function useIsUploadingPhotos(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Picks and uploads profile photos. One whose upload may succeed later is kept for a retry. */
export function usePhotoUploads() {
  const dependencies = useDependencies();
  const { photoFiles, queryClient } = dependencies;
  const showError = useErrorToast();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const freeCount = limits.photoMaxCount - useMe().photos.length - uploads.length;

  function updateUpload(clientId: string, changes: Partial<PhotoUpload>) {
    setUploads((current) =>
      current.map((upload) => (upload.clientId === clientId ? { ...upload, ...changes } : upload)),
    );
  }

  function discardUpload({ clientId, photo }: PhotoUpload) {
    setUploads((current) => current.filter((upload) => upload.clientId !== clientId));
    photoFiles.remove(photo.uri);
  }

  const { mutate: startUpload } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    scope: OWN_PHOTOS_SCOPE,
    async mutationFn({ clientId, photo }: PhotoUpload) {
      const { uri } = await photoFiles.compress(photo);
      const onProgress = (progress: number) => updateUpload(clientId, { progress });
      return uploadPhoto(dependencies, { uri, purpose: 'profile', clientId, onProgress }).finally(
        () => photoFiles.remove(uri),
      );
    },
    onSuccess({ id, thumbhash, state }, upload) {
      updateCachedPhotos(queryClient, (photos) => [
        ...photos.filter((cached) => cached.id !== id),
        { id, thumbhash, state },
      ]);
      discardUpload(upload);
    },
    onError(error, upload) {
      showError(error);
      if (isRetryable(error)) updateUpload(upload.clientId, { hasFailed: true });
      else discardUpload(upload);
    },
  });

  async function addPhotos() {
    const pickedPhotos = await photoFiles.pick(freeCount);
    // Some Android pickers ignore the selection limit.
    if (pickedPhotos.length > freeCount) {
      showError(new RequestError('photo_limit_reached', `only ${freeCount} more photos fit`));
    }
    for (const { uri } of pickedPhotos.slice(freeCount)) photoFiles.remove(uri);
    for (const photo of pickedPhotos.slice(0, freeCount)) {
      const upload = { clientId: randomUUID(), photo, progress: 0, hasFailed: false };
      setUploads((current) => [...current, upload]);
      startUpload(upload);
    }
  }

  return {
    uploads,
    discardUpload,
    addPhotos: () => addPhotos().catch(showError),
    retryUpload(upload: PhotoUpload) {
      updateUpload(upload.clientId, { progress: 0, hasFailed: false });
      startUpload(upload);
    },
  };
}
