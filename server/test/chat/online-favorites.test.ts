import { expect, test } from 'vitest';
import { MAX_ONLINE_FAVORITE_COUNT } from '../../src/modules/chat/online-favorites.service.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('favorites who blocked him do not count toward the limit', async () => {
  const [member, visibleFavorite] = [await server.createMember(), await server.createMember()];
  await member.api.put(`/favorites/${visibleFavorite.id}`).expect(204);
  server.clock.advance(1000);
  for (let count = 0; count < MAX_ONLINE_FAVORITE_COUNT; count += 1) {
    const blocker = await server.createMember();
    await member.api.put(`/favorites/${blocker.id}`).expect(204);
    await blocker.api.put(`/blocks/${member.id}`).expect(204);
  }
  const { body } = await member.api.get('/me/online-favorites');
  expect(body.items).toMatchObject([{ id: visibleFavorite.id }]);
});
