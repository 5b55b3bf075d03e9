import type { ImageSource } from 'expo-image';

export type PhotoSize = 'tile' | 'full';

/** The cache key leaves the token out, so a cached photo outlives a token refresh. */
export function getPhotoSource(
  apiUrl: string,
  accessToken: string | undefined,
  photoId: string,
  size: PhotoSize,
): ImageSource {
  return {
    uri: `${apiUrl}/photos/${photoId}?size=${size}`,
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheKey: `${photoId}-${size}`,
  };
}
