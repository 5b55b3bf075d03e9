import { strToU8, zipSync, type Zippable } from 'fflate';
import type { ApiClient } from './api-client';
import { hasErrorCode } from './request-error';

const EXPORT_TIMEOUT_MS = 60_000;

export interface ExportProgress {
  loadedPhotoCount: number;
  photoCount: number;
}

/** Null when the server no longer has the photo's file. */
async function downloadPhoto(apiClient: ApiClient, photoId: string) {
  try {
    return await apiClient.request('get', '/photos/{photoId}', {
      params: { photoId },
      query: { size: 'full' },
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Builds a ZIP archive of `data.json` and every photo of the member. */
export async function downloadDataArchive(
  apiClient: ApiClient,
  onProgress: (progress: ExportProgress) => void,
) {
  const data = await apiClient.request('get', '/me/export', { timeout: EXPORT_TIMEOUT_MS });
  const files: Zippable = { 'data.json': strToU8(JSON.stringify(data, null, 2)) };

  for (const [index, { id }] of data.photos.entries()) {
    onProgress({ loadedPhotoCount: index, photoCount: data.photos.length });
    const content = await downloadPhoto(apiClient, id);
    // WebP is already compressed.
    if (content) files[`photos/${id}.webp`] = [new Uint8Array(content), { level: 0 }];
  }
  return zipSync(files);
}
