import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';
import { useDependencies } from '@/context/dependencies';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PhotoReference } from '@/services/generated/api';
import { getPhotoSource, type PhotoSize } from '@/services/photo-source';

interface AuthorizedImageProps extends Omit<ImageProps, 'source'> {
  photo: PhotoReference;
  size: PhotoSize;
}

/** Shows a member's photo over its ThumbHash. Style it with `style`; `className` has no effect. */
export function AuthorizedImage({ photo, size, ...props }: AuthorizedImageProps) {
  const { apiUrl, apiClient, tokenStore } = useDependencies();
  const isOnline = useIsOnline();
  const [failedPhotoId, setFailedPhotoId] = useState<string>();
  const isRetrying = failedPhotoId === photo.id && isOnline;

  // A new source object makes expo-image load again, so one is made only for a new photo or a retry.
  const request = useMemo(() => {
    const accessToken = tokenStore.get()?.accessToken;
    return { accessToken, isRetrying, source: getPhotoSource(apiUrl, accessToken, photo.id, size) };
  }, [apiUrl, tokenStore, photo.id, size, isRetrying]);
  const placeholder = useMemo(() => ({ thumbhash: photo.thumbhash }), [photo.thumbhash]);

  async function retryOnce() {
    if (request.isRetrying) return;
    // The token may have expired. If the refresh fails, the ThumbHash stays.
    if (isOnline) await apiClient.refreshAccessToken(request.accessToken).catch(() => undefined);
    setFailedPhotoId(photo.id);
  }

  return (
    <Image
      source={request.source}
      placeholder={placeholder}
      placeholderContentFit={props.contentFit ?? 'cover'}
      recyclingKey={photo.id}
      cachePolicy="memory-disk"
      transition={120}
      accessibilityLabel=""
      onError={retryOnce}
      {...props}
    />
  );
}
