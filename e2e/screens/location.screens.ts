import { getButton, getText, openScreen, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

test('privacy', async ({ openApp, backend }) => {
  const member = await backend.createMember();
  await backend.requestAs(member, 'PUT', `/blocks/${(await backend.createMember()).id}`);
  const page = await openApp(member);
  await openScreen(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Off', exact: true }).click();
  await getButton(page, 'Download my data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-off-unsaved');
});

test('revoked permission', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember(), { locationPermission: 'blocked' });
  await getText(page, 'We can’t update your location').waitFor();
  await captureScreen(page, 'privacy-revoked-nearby');
  await pressButton(page, 'Allow location');
  await captureScreen(page, 'privacy-revoked-dialog');
});

test('criminalizing country', async ({ openApp, backend }) => {
  const coordinates = { latitude: 25.112, longitude: 55.208 };
  const page = await openApp(await backend.createMember(), { coordinates });
  await pressButton(page, 'Location settings');
  await captureScreen(page, 'privacy-protected');
  await page.getByRole('radio', { name: 'City only' }).click();
  await captureScreen(page, 'privacy-protected-dialog');
});

test('city search', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember({ mode: 'city' }));
  await stallRequests(page, '**/cities?q=');
  await openScreen(page, 'HomeCity');
  await captureScreen(page, 'city-search-loading');

  const field = page.getByRole('textbox', { name: 'Search for your city' });
  await field.fill('st pe');
  await getText(page, 'Saint Petersburg').first().waitFor();
  await captureScreen(page, 'city-search-results');
  await page.unrouteAll();
  await field.clear();
  await getText(page, 'Berlin').waitFor();
  await captureScreen(page, 'city-search-popular');
  await field.fill('xqzzy');
  await getText(page, 'No city by that name').waitFor();
  await captureScreen(page, 'city-search-empty');

  await failRequests(page, '**/cities?q=*');
  await field.fill('porto');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'city-search-error');
  await page.context().setOffline(true);
  await field.fill('sitges');
  await captureScreen(page, 'city-search-offline');
});
