import type { FileSharer } from '@/adapters/file-sharer';

export const browserFileSharer: FileSharer = {};
