import {
  getButton,
  getText,
  pressButton,
  restartOffline,
  waitForStoredCache,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getTiles = (page) => page.getByRole('button', { name: /^[^,]+, \d\d, / });
const getTileNames = (page) =>
  getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel.split(',')[0]));

test('the grid is sorted by distance', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Far', latitude: 38.9 });
  await backend.createMember({ displayName: 'Near', latitude: 38.74 });
  const page = await openApp(await backend.createMember({ mode: 'city' }));
  await expect.poll(() => getTileNames(page)).toEqual(['Near', 'Far']);
});

test('filters combine, and survive a restart', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Both', lookingFor: ['dates'] });
  await backend.createMember({ displayName: 'Away', lookingFor: ['dates'], inactiveMinutes: 60 });
  await backend.createMember({ displayName: 'Friend', lookingFor: ['friends'] });
  const page = await openApp(await backend.createMember());

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await page.getByRole('switch', { name: 'Online now' }).click();
  await pressButton(page, 'Show 1 man');
  await expect(getButton(page, 'Remove Dates')).toBeVisible();
  await page.reload();
  await expect.poll(() => getTileNames(page)).toEqual(['Both']);
});

test('dragging the age slider narrows the search', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Younger', birthDate: '2003-01-01' });
  await backend.createMember({ displayName: 'Older', birthDate: '1955-01-01' });
  const page = await openApp(await backend.createMember());
  await pressButton(page, 'Filters');

  const slider = page.getByLabel('Age', { exact: true });
  const { width } = await slider.boundingBox();
  await slider.dragTo(slider, {
    sourcePosition: { x: 2, y: 22 },
    targetPosition: { x: width / 2, y: 22 },
  });
  await pressButton(page, 'Show 1 man');
  await expect.poll(() => getTileNames(page)).toEqual(['Older']);
});

test('an empty grid widens on request', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Coimbra', latitude: 40.2, longitude: -8.42 });
  const page = await openApp(await backend.createMember());
  await pressButton(page, 'See 1 man within 250 km');
  await expect.poll(() => getTileNames(page)).toEqual(['Coimbra']);
});

test('Explore shows the men of a city typed without accents', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Caio', latitude: -23.55, longitude: -46.64 });
  const page = await openApp(await backend.createMember());
  await page.getByRole('radio', { name: 'Explore' }).click();
  await pressButton(page, 'Search any city');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('sao paulo');
  await page
    .getByRole('button', { name: /^São Paulo,/ })
    .first()
    .click();
  await expect.poll(() => getTileNames(page)).toEqual(['Caio']);
});

test('scrolling loads the next page, and each mode keeps its position', async ({
  openApp,
  backend,
}) => {
  await Promise.all(Array.from({ length: 65 }, () => backend.createMember({ photoCount: 0 })));
  await backend.createMember({ displayName: 'Last', latitude: 38.9, photoCount: 0 });
  const page = await openApp(await backend.createMember());
  const lastTile = getButton(page, /^Last,/);
  await getTiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getText(page, 'That’s everyone within 50 km')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.mouse.wheel(0, -100);
  await page.getByRole('radio', { name: 'Explore' }).click();
  await page.getByRole('radio', { name: 'Nearby' }).click();
  await expect(lastTile).toBeInViewport();
});

test('an offline cold start shows the cached grid with a banner', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Rafael' });
  const page = await openApp(await backend.createMember());
  await waitForStoredCache(page, 'Rafael');
  await restartOffline(page);

  await expect(getButton(page, /^Rafael,/)).toBeVisible();
  await expect(getText(page, 'You’re offline. Showing men from')).toBeVisible();
});

test('a cold start draws the cached grid before any response', async ({ openApp, backend }) => {
  await backend.createMember({ displayName: 'Rafael' });
  const page = await openApp(await backend.createMember());
  await waitForStoredCache(page, 'Rafael');
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  );
  await page.reload();
  await expect(getButton(page, /^Rafael,/)).toBeVisible();
});
