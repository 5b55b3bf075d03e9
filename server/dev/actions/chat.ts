import { sendDemoPhoto, sendDemoText } from '../chat-messages.js';
import { createMember } from '../create-member.js';
import type { DevContext } from '../dev-context.js';
import { addPortraits } from '../seed/portraits.js';
import type { DevAction } from './action.js';

/** Has Premium, so that his messages pass any `messageFrom` setting. */
async function createSender(context: DevContext): Promise<string> {
  const { id } = await createMember(context, { displayName: 'Mateus', isPremium: true });
  await addPortraits(context, id, 1);
  return id;
}

export const chatActions: DevAction[] = [
  {
    name: 'receive-message',
    label: 'Get a message from a new man',
    async run(context, { memberId }) {
      await sendDemoText(context, await createSender(context), memberId, 'Hi! How is your week?');
    },
  },
  {
    name: 'receive-photo',
    label: 'Get a photo from a new man',
    async run(context, { memberId }) {
      await sendDemoPhoto(context, await createSender(context), memberId);
    },
  },
];
