import { getButton, getText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { fillProfile, signUp, submitName } from './support/setup';

test('a newcomer goes from sign-up to the grid', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Rafael', latitude: 38.74, longitude: -9.15 });
  const page = await openApp(null, { locationPermission: 'askable' });
  await signUp(page, backend);
  await fillProfile(page, 'Rui 😀');
  await pressButton(page, 'Use my location');
  await expect(page.getByRole('radio', { name: 'Approximate' })).toBeChecked();
  await pressButton(page, 'Start meeting men');

  await expect(getButton(page, /Rafael.*2 km/)).toBeVisible();
});

test('a newcomer who refuses the permission picks a city', async ({ openApp, backend }) => {
  const page = await openApp(null, {
    locationPermission: 'askable',
    locationPromptAnswer: 'blocked',
  });
  await signUp(page, backend);
  await fillProfile(page, 'Rui');
  await pressButton(page, 'Use my location');
  await page.getByRole('textbox', { name: 'Search for your city' }).fill('lisboa');
  await pressButton(page, 'Lisbon, Portugal');
  await expect(page.getByRole('radio', { name: 'City only' })).toBeChecked();
  await pressButton(page, 'Start meeting men');

  await expect(getText(page, 'Distances from the center of Lisbon')).toBeVisible();
});

test('setup resumes at the same step after a restart', async ({ openApp, backend }) => {
  const page = await openApp();
  await signUp(page, backend);
  await submitName(page, 'Rui');
  await page.reload();
  await expect(getText(page, 'Add your photos')).toBeVisible();
});
