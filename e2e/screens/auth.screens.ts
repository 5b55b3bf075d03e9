import { fillBirthDate, getText, pressButton, submitEmail } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests } from '../support/screenshots';

test('sign-in', async ({ openApp, backend }) => {
  const email = 'bruno@example.com';
  const page = await openApp();
  await getText(page, 'Meet men nearby').waitFor();
  await captureScreen(page, 'welcome');

  await failRequests(page, '**/auth/code');
  await submitEmail(page, email);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'email-unreachable');
  await page.unrouteAll();
  await pressButton(page, 'Try again');

  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'code-incorrect');

  await codeField.clear();
  await codeField.fill(await backend.getLastCode(email));
  await fillBirthDate(page, 31, 2, 1995);
  await captureScreen(page, 'birth-date-invalid');
  await fillBirthDate(page, 1, 2, new Date().getFullYear() - 16);
  await captureScreen(page, 'birth-date-confirmation');
  await pressButton(page, 'That’s right');
  await getText(page, 'adults only').waitFor();
  await captureScreen(page, 'underage');
});
