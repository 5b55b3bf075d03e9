import { getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { addPhoto, signUp, submitName } from '../support/setup';

test('profile setup', async ({ openApp, backend }) => {
  const page = await openApp();
  await signUp(page, backend);
  await page.getByRole('textbox', { name: 'Name' }).fill('B');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-2-name-invalid');
  await pressButton(page, 'Back');
  await captureScreen(page, 'setup-2-sign-out');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });

  await submitName(page, 'Bartholomew Maximilian Ferreir');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-3-photos-empty');
  await addPhoto(page);
  await captureScreen(page, 'setup-3-photos');
  await pressButton(page, 'Continue');

  await page.getByRole('textbox', { name: 'About you' }).fill('Architect, and a slow cyclist.');
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await captureScreen(page, 'setup-4-about');
  await pressButton(page, 'Continue');
  await getText(page, 'A few details').waitFor();
  await captureScreen(page, 'setup-5-details');
  await pressButton(page, 'Skip for now');

  await getText(page, 'Find men near you').waitFor();
  await captureScreen(page, 'setup-6-location');
  await pressButton(page, 'Use my location');
  await getText(page, 'This is your tile').waitFor();
  await captureScreen(page, 'setup-7-visibility');

  await page.getByRole('radio', { name: 'Off' }).click();
  await pressButton(page, 'I have an invite code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('WRONG');
  await pressButton(page, 'Start meeting men');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'setup-7-wrong-invite');
});
