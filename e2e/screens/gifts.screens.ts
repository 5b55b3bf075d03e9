import { getButton, getText, openScreen, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen, failRequests, stallRequests } from '../support/screenshots';

const LONGEST_NAME = 'Maximiliano Wolfeschlegelstein';

test('sending a gift', async ({ openApp, backend }) => {
  const member = await backend.createMember({ points: 160 });
  const restricted = await backend.createMember({
    displayName: LONGEST_NAME,
    messageFrom: 'premiumOrFavorites',
  });
  const recipient = await backend.createMember({ displayName: 'Rafael', points: 20 });
  const [coffee] = (await backend.requestAs(member, 'GET', '/gifts')).items;
  const order = { idempotencyKey: crypto.randomUUID(), giftId: coffee.id, recipientId: member.id };
  await backend.requestAs(recipient, 'POST', '/gifts/sends', {
    ...order,
    note: 'For the next climb',
  });
  for (const { id } of [recipient, restricted])
    await backend.requestAs(member, 'PUT', `/favorites/${id}`);

  const page = await openApp(member);
  await openScreen(page, 'GiftShop');
  await getText(page, 'Teddy bear').waitFor();
  await captureScreen(page, 'gift-shop-start');
  await page.getByRole('radio', { name: /^Teddy bear/ }).click();
  await pressButton(page, 'Choose who it’s for');
  await page.getByRole('radio', { name: 'Favorites' }).click();
  await getButton(page, /^Maximiliano/).waitFor();
  await captureScreen(page, 'gift-recipients');

  await pressButton(page, /^Maximiliano/);
  await pressButton(page, 'Send for 100 points');
  await captureScreen(page, 'gift-confirmation');
  await pressButton(page, 'Send gift');
  await getButton(page, 'See Premium').waitFor();
  await page.getByRole('textbox', { name: 'Note' }).fill('A very long note. '.repeat(6));
  await captureScreen(page, 'gift-shop-refused');

  await pressButton(page, /Change$/);
  await pressButton(page, /^Rafael/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Now we’re even');
  await getText(page, 'He only takes messages').waitFor({ state: 'hidden' });
  await captureScreen(page, 'gift-shop');
  await pressButton(page, 'Send for 100 points');
  await pressButton(page, 'Send gift');
  await getText(page, 'You sent a gift').waitFor();
  await captureScreen(page, 'gift-cards');
});

test('gift shop states', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember());
  await failRequests(page, '**/gifts');
  await openScreen(page, 'GiftShop');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'gift-shop-error');
  await stallRequests(page, '**/gifts');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'gift-shop-loading');

  await page.unrouteAll();
  await page.reload();
  await openScreen(page, 'GiftShop');
  await pressButton(page, 'Choose who it’s for');
  await getText(page, 'No chats yet').waitFor();
  await captureScreen(page, 'gift-recipients-empty');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await getText(page, 'Gifts need a connection').waitFor();
  await captureScreen(page, 'gift-shop-offline');
});
