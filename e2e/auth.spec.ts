import {
  fillBirthDate,
  getButton,
  getText,
  pressButton,
  signInWithCode,
  submitEmail,
} from './support/actions';
import { expect, test } from './support/fixtures';

const email = 'new@example.com';

test('acceptance 1: underage signup', async ({ openApp, backend }) => {
  const page = await openApp();
  await signInWithCode(page, backend, email);
  await fillBirthDate(page, 1, 1, new Date().getUTCFullYear() - 17);
  await pressButton(page, 'That’s right');

  await expect(getText(page, 'Lapel is for adults only')).toBeVisible();
  await expect(backend.signIn({ email })).rejects.toThrow('no account has this address');
});

test('both boxes must be ticked to continue', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Continue with email');
  await expect(page.getByRole('alert')).toHaveText('Tick both boxes to continue.');
});

test('a returning member goes to Discover', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  const page = await openApp();
  await signInWithCode(page, backend, member.email);
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('an unreachable server keeps the typed email and offers a retry', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/auth/code', (route) => route.abort());
  await submitEmail(page, email);

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a slow server gets a spinner, then a retry after 15 seconds', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/auth/code', () => undefined);
  await submitEmail(page, email);

  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 30_000 });
});

test('a wrong code says how many tries are left', async ({ openApp, backend }) => {
  const page = await openApp();
  await submitEmail(page, email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill((await backend.getLastCode(email)) === '000000' ? '000001' : '000 000');
  await expect(page.getByRole('alert')).toHaveText('That code isn’t right. Tries left: 4.');
});

test('31 February is refused and the typed date stays', async ({ openApp, backend }) => {
  const page = await openApp();
  await signInWithCode(page, backend, email);
  await fillBirthDate(page, 31, 2, 1990);

  await expect(page.getByRole('alert')).toContainText('That date doesn’t exist');
  await expect(page.getByRole('textbox', { name: 'Day' })).toHaveValue('31');
});
