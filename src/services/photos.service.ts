import type { PhotoFiles } from '@/adapters/photo-files';
import type { ApiClient } from './api-client';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  /** A file from `photoFiles.compress`. */
  uri: string;
  purpose: 'profile' | 'chat';
  /** The same for each attempt, so that a retry after a lost response stores no second photo. */
  clientId: string;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

export async function uploadPhoto(
  { apiClient, photoFiles }: { apiClient: ApiClient; photoFiles: PhotoFiles },
  { uri, purpose, clientId, onProgress, signal }: UploadOptions,
) {
  const body = new FormData();
  body.append('purpose', purpose);
  body.append('clientId', clientId);
  await photoFiles.appendToForm(body, uri);
  return apiClient.request('post', '/photos', {
    body,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}

export function deletePhoto(apiClient: ApiClient, photoId: string) {
  return apiClient.request('delete', '/photos/{photoId}', { params: { photoId } });
}

export function reorderPhotos(apiClient: ApiClient, photoIds: string[]) {
  return apiClient.request('put', '/photos/order', { body: { photoIds } });
}
