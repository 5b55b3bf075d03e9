import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { getText, openScreen, pressButton, signInWithCode } from './support/actions';
import { expect, test } from './support/fixtures';

test('Download my data saves his records and photos in one archive', async ({
  openApp,
  backend,
}) => {
  const member = await backend.createMember({ bio: 'Café 健太 😀', photoCount: 2 });
  const page = await openApp(member);
  await openScreen(page, 'DownloadData');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Download');

  const { 'data.json': json, ...photos } = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(json)).records.profile[0].bio).toBe('Café 健太 😀');
  expect(Object.values(photos).map((bytes) => strFromU8(bytes.slice(8, 12)))).toEqual([
    'WEBP',
    'WEBP',
  ]);
});

test('a member deletes his account', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp(member);
  await openScreen(page, 'DeleteAccount');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  await expect(backend.signIn(member)).rejects.toThrow('no account has this address');
});

test('a suspended member deletes his account', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  await backend.runDevAction(member, 'suspend-me');
  const page = await openApp();
  await signInWithCode(page, backend, member.email);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  await expect(backend.signIn(member)).rejects.toThrow('no account has this address');
});

test('the public page deletes an account by emailed code', async ({ page, backend }) => {
  const member = await backend.createMember();
  await page.goto(`${backend.url}/legal/delete-account`);
  await page.getByLabel('Email address').fill(member.email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await backend.getLastCode(member.email));
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('status')).toContainText('it is now deleted');
  await expect(backend.signIn(member)).rejects.toThrow('no account has this address');
});
