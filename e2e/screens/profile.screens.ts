import { getButton, getText, openScreen, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { choosePhotos, createPhotoFile } from '../support/photos';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

const LONG_NAME = 'Maximiliano Vasconcelos Duarte';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const rafael = {
  displayName: 'Rafael',
  photoCount: 3,
  bio: 'Architect, slow runner, serious about coffee. Show me your favorite view in town.',
  tags: ['design', 'coffee', 'hiking', 'film'],
  lookingFor: ['dates', 'friends'],
  heightCm: 182,
  bodyType: 'athletic',
  relationship: 'single',
  languages: ['pt', 'en'],
};

test('profile', async ({ openApp, backend }) => {
  const me = await backend.createMember({ tags: ['coffee', 'hiking'] });
  const member = await backend.createMember(rafael);
  const distant = await backend.createMember({
    displayName: LONG_NAME,
    photoCount: 0,
    inactiveMinutes: 200,
    latitude: 19.43,
    longitude: -99.13,
    cityName: 'Mexico City',
  });
  const page = await openApp(me);
  await openScreen(page, 'Profile', {
    memberId: member.id,
    memberIds: [member.id, distant.id, UNKNOWN_ID],
  });
  await getText(page, 'Architect').waitFor();
  await captureScreen(page, 'profile');

  await pressButton(page, 'Open photo 1 of 3');
  await captureScreen(page, 'profile-photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await captureScreen(page, 'profile-menu');
  await pressButton(page, 'Block');
  await captureScreen(page, 'profile-block');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Next profile');
  await getText(page, 'Mexico City').waitFor();
  await captureScreen(page, 'profile-long-name');
  await pressButton(page, 'Next profile');
  await getText(page, 'This profile is unavailable').waitFor();
  await captureScreen(page, 'profile-unavailable');
});

test('favorites, and a profile opened from them', async ({ openApp, backend }) => {
  const me = await backend.createMember();
  const page = await openApp(me);
  await stallRequests(page, '**/favorites');
  await openScreen(page, 'Favorites');
  await captureScreen(page, 'favorites-loading');
  await failRequests(page, '**/favorites');
  await page.reload();
  await openScreen(page, 'Favorites');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'favorites-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await getText(page, 'No favorites yet').waitFor();
  await captureScreen(page, 'favorites-empty');

  for (const [index, displayName] of ['Henrik', 'Idris', LONG_NAME, 'Jonas', 'Tomás'].entries()) {
    const mode = index === 0 ? 'city' : 'approximate';
    const { id } = await backend.createMember({
      displayName,
      mode,
      photoCount: 1,
      inactiveMinutes: (index % 3) * 70,
    });
    await backend.requestAs(me, 'PUT', `/favorites/${id}`);
  }
  const newPage = await openApp(me);
  await openScreen(newPage, 'Favorites');
  await getButton(newPage, 'Remove Jonas from favorites').waitFor();
  await captureScreen(newPage, 'favorites');

  await stallRequests(newPage, '**/members/*');
  await pressButton(newPage, /^Tomás, \d+, (Online|\d+ h)/);
  await captureScreen(newPage, 'profile-loading');
  await failRequests(newPage, '**/members/*');
  await pressButton(newPage, 'Back');
  await pressButton(newPage, /^Henrik, \d+, Online/);
  await getButton(newPage, 'Try again').waitFor();
  await captureScreen(newPage, 'profile-error');
  await newPage.context().setOffline(true);
  await pressButton(newPage, 'Previous profile');
  await captureScreen(newPage, 'profile-offline');
  await pressButton(newPage, 'Back');
  await pressButton(newPage, 'Remove Jonas from favorites');
  await captureScreen(newPage, 'favorites-offline');
});

test('blocked members', async ({ openApp, backend }) => {
  const me = await backend.createMember();
  const page = await openApp(me);
  await openScreen(page, 'BlockedMembers');
  await getText(page, 'You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'blocked-empty');

  for (const displayName of ['Emil', 'Tiago', LONG_NAME]) {
    const member = await backend.createMember({ displayName });
    await backend.requestAs(me, 'PUT', `/blocks/${member.id}`);
    if (displayName === 'Emil') await backend.requestAs(member, 'PUT', `/blocks/${me.id}`);
  }
  const newPage = await openApp(me);
  await openScreen(newPage, 'BlockedMembers');
  await getText(newPage, 'Tiago').waitFor();
  await captureScreen(newPage, 'blocked');
});

test('Me and edit profile', async ({ openApp, backend }) => {
  const me = await backend.createMember({
    ...rafael,
    displayName: 'Bruno',
    photoCount: 2,
    points: 160,
  });
  await backend.requestAs(me, 'PUT', `/favorites/${(await backend.createMember()).id}`);
  const page = await openApp(me);
  await openTab(page, 'Me');
  await getText(page, /\d points/)
    .first()
    .waitFor();
  await captureScreen(page, 'me');

  await pressButton(page, 'Edit profile');
  await choosePhotos(page, [createPhotoFile()]);
  await getText(page, 'In review').waitFor();
  await failRequests(page, '**/photos');
  await choosePhotos(page, [createPhotoFile()]);
  await getButton(page, 'Upload this photo again').waitFor();
  await stallRequests(page, '**/photos');
  await choosePhotos(page, [createPhotoFile()]);
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'edit-profile');

  await page.getByRole('textbox', { name: 'Name' }).fill('B');
  await pressButton(page, 'Save');
  await getButton(page, 'All tags').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-profile-invalid');
  await pressButton(page, 'All tags');
  await captureScreen(page, 'edit-profile-tags');
  await pressButton(page, 'Done');
  await getButton(page, 'All languages').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-profile-details');

  await page.getByRole('textbox', { name: 'Name' }).fill('Bruno');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'profile-preview');
});

test('Me as a premium moderator with a long name', async ({ openApp, backend }) => {
  const me = await backend.createMember({
    displayName: LONG_NAME,
    role: 'moderator',
    isPremium: true,
  });
  const page = await openApp(me);
  await openTab(page, 'Me');
  await captureScreen(page, 'me-long-name');
});
