import type { FileSharer } from '@/adapters/file-sharer';

const objectUrls: string[] = [];

/** Downloads the file, in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },
  removeSharedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
