import { strToU8, zipSync, type Zippable } from 'fflate';
import type { ApiClient } from './api-client';

const EXPORT_TIMEOUT_MS = 60_000;

export interface ExportProgress {
  loadedPhotoCount: number;
  photoCount: number;
}

/** Builds a ZIP archive of `data.json` and every photo of the member. */
export async function downloadDataArchive(
  apiClient: ApiClient,
  onProgress: (progress: ExportProgress) => void,
) {
  const options = { timeout: EXPORT_TIMEOUT_MS };
  const data = await apiClient.request('get', '/me/export', options);
  const files: Zippable = { 'data.json': strToU8(JSON.stringify(data, null, 2)) };

  for (const [index, { id }] of data.photos.entries()) {
    onProgress({ loadedPhotoCount: index, photoCount: data.photos.length });
    const content = await apiClient.request('get', '/photos/{photoId}', {
      ...options,
      params: { photoId: id },
      query: { size: 'full' },
      responseType: 'arraybuffer',
    });
    // WebP is already compressed.
    files[`photos/${id}.webp`] = [new Uint8Array(content), { level: 0 }];
  }
  return zipSync(files);
}
