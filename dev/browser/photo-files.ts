import type { PhotoFiles } from '@/adapters/photo-files';

export const browserPhotoFiles: PhotoFiles = {};
