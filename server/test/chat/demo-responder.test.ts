import { expect, test } from 'vitest';
import { createMember } from '../../dev/create-member.js';
import { startDemoResponder } from '../../dev/demo-responder.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectMember } from './support.js';

const server = setUpTestServer();

test('a demo member receives, reads and answers a message', async () => {
  startDemoResponder(server.context, 0);
  const { client } = await connectMember(server);
  const demoMember = await createMember(server.context);

  await client.sendText(demoMember.id);

  await client.waitUntil((event) => event.message?.senderId === demoMember.id);
  const states = client.listEvents('message.state').map(({ state }) => state);
  expect(states.sort()).toEqual(['delivered', 'read', 'sent']);
});
