import { useMutation, type QueryClient } from '@tanstack/react-query';
import { useDependencies } from '@/context/dependencies';
import type { Me, OwnPhoto } from '@/services/generated/api';
import { cacheMe, meQueryKey } from '@/services/me.service';
import { deletePhoto, reorderPhotos } from '@/services/photos.service';
import { useErrorToast } from './use-error-toast';

/** Changes to the profile photos run one at a time, in the order in which they were made. */
export const OWN_PHOTOS_SCOPE = { id: 'own-photos' };
const mutationKey = ['own-photo-change'];

/** Returns the photos as they were before the update. */
export function updateCachedPhotos(
  queryClient: QueryClient,
  update: (photos: OwnPhoto[]) => OwnPhoto[],
): OwnPhoto[] {
  const me = queryClient.getQueryData<Me>(meQueryKey);
  if (me) cacheMe(queryClient, { ...me, photos: update(me.photos) });
  return me?.photos ?? [];
}

function useOptimisticPhotoChange<Input>(
  mutationFn: (input: Input) => Promise<void>,
  update: (photos: OwnPhoto[], input: Input) => OwnPhoto[],
): (input: Input) => void {
  const { queryClient } = useDependencies();
  const showError = useErrorToast();
  return useMutation({
    mutationKey,
    scope: OWN_PHOTOS_SCOPE,
    mutationFn,
    async onMutate(input) {
      await queryClient.cancelQueries({ queryKey: meQueryKey });
      return updateCachedPhotos(queryClient, (photos) => update(photos, input));
    },
    onError(error, _input, previousPhotos) {
      showError(error);
      if (previousPhotos) updateCachedPhotos(queryClient, () => previousPhotos);
    },
    // A read that began during the change may have undone it in the cache.
    onSettled() {
      const isLastChange = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey: meQueryKey });
    },
  }).mutate;
}

export function useRemovePhoto() {
  const { apiClient } = useDependencies();
  return useOptimisticPhotoChange(
    (photoId: string) => deletePhoto(apiClient, photoId),
    (photos, photoId) => photos.filter(({ id }) => id !== photoId),
  );
}

export function useReorderPhotos() {
  const { apiClient } = useDependencies();
  return useOptimisticPhotoChange(
    (ordered: OwnPhoto[]) =>
      reorderPhotos(
        apiClient,
        ordered.map(({ id }) => id),
      ),
    (_photos, ordered) => ordered,
  );
}
