import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { pressButton } from './actions';

export function createPhotoFile() {
  const buffer = readFileSync(path.join(__dirname, '../../assets/images/welcome-left.webp'));
  return { name: 'portrait.webp', mimeType: 'image/webp', buffer };
}

/** Answers the photo picker that the button opens. */
export async function choosePhotos(
  page: Page,
  files: ReturnType<typeof createPhotoFile>[],
  buttonName = 'Add a photo',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
