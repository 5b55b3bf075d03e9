import { randomUUID } from 'node:crypto';
import {
  getText,
  openTab,
  pressButton,
  restartOffline,
  waitForStoredCache,
} from './support/actions';
import type { Backend, Member } from './support/backend';
import { expect, test } from './support/fixtures';

function postStatus(backend: Backend, author: Member, text: string) {
  return backend.requestAs(author, 'POST', '/feed/posts', { id: randomUUID(), text });
}

test('a new post shows a pill and enters the list only when it is pressed', async ({
  openApp,
  backend,
}) => {
  const author = await backend.createMember({ displayName: 'Miguel' });
  await postStatus(backend, author, 'First post');
  // In mode `approximate`, the position sync at start-up reloads the feed.
  const page = await openApp(await backend.createMember({ mode: 'city' }));
  await openTab(page, 'Feed');
  await getText(page, 'First post').waitFor();

  await postStatus(backend, author, '<script>alert(1)</script>');
  await getText(page, 'New posts').waitFor();
  await expect(page.getByRole('article')).toHaveCount(1);

  await pressButton(page, 'New posts');
  await expect(getText(page, '<script>alert(1)</script>')).toBeVisible();
  await expect(getText(page, 'New posts')).toBeHidden();
});

test('a status written offline survives a restart and is posted once', async ({
  openApp,
  backend,
}) => {
  const reader = await backend.createMember();
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Feed');
  await waitForStoredCache(page, 'loadedAt');
  await page.context().setOffline(true);
  await pressButton(page, 'What are you up to?');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Written in a tunnel');
  await pressButton(page, 'Post');
  await getText(page, 'Will post when you’re online').waitFor();

  await restartOffline(page);
  await openTab(page, 'Feed');
  await getText(page, 'Will post when you’re online').waitFor();
  await page.context().setOffline(false);

  await expect(page.getByRole('article')).toHaveText([/Just now.*Written in a tunnel/]);
  const { posts } = await backend.requestAs(reader, 'GET', '/feed');
  expect(posts).toMatchObject([{ text: 'Written in a tunnel' }]);
});

test("blocking from a post removes all of its author's posts", async ({ openApp, backend }) => {
  const author = await backend.createMember({ displayName: 'Miguel' });
  await postStatus(backend, author, 'First post');
  await postStatus(backend, author, 'Second post');
  const page = await openApp(await backend.createMember());
  await openTab(page, 'Feed');

  await page.getByRole('button', { name: 'Options for Miguel’s post' }).first().click();
  await pressButton(page, 'Block');
  await page
    .getByRole('dialog', { name: /Block/ })
    .getByRole('button', { name: /^Block/ })
    .click();
  await expect(getText(page, 'All quiet within 25 km')).toBeVisible();
});
