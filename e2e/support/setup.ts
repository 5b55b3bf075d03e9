import path from 'node:path';
import type { Page } from '@playwright/test';
import { fillBirthDate, getText, pressButton, signInWithCode } from './actions';
import type { Backend } from './backend';

const PHOTO_PATH = path.join(__dirname, '../../assets/images/welcome-center.webp');

/** Goes from Welcome to the name step of a new account. */
export async function signUp(page: Page, backend: Backend, email = 'new@example.com') {
  await signInWithCode(page, backend, email);
  await fillBirthDate(page, 1, 1, new Date().getFullYear() - 29);
  await pressButton(page, 'That’s right');
  await getText(page, 'What should we call you?').waitFor();
}

export async function submitName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Continue');
  await getText(page, 'Add your photos').waitFor();
}

export async function addPhoto(page: Page, photoPath = PHOTO_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).first().click();
  await (await fileChooser).setFiles(photoPath);
  await getText(page, 'In review').first().waitFor();
}

/** Goes from the name step to the location step, with one photo and no optional fields. */
export async function fillProfile(page: Page, name: string) {
  await submitName(page, name);
  await addPhoto(page);
  await pressButton(page, 'Continue');
  await getText(page, 'A little about you').waitFor();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip for now');
}
