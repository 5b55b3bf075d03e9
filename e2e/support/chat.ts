import type { Page } from '@playwright/test';
import { getText, openScreen, pressButton } from './actions';
import type { Backend, Member } from './backend';
import { choosePhotos, createPhotoFile } from './photos';

export const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const getBubble = (page: Page, label: string) =>
  page.getByRole('button', { name: label, exact: true });

export async function createPair(backend: Backend) {
  return [
    await backend.createMember({ displayName: 'Andre' }),
    await backend.createMember({ displayName: 'Bruno' }),
  ];
}

export async function openConversation(page: Page, member: Member) {
  await openScreen(page, 'Conversation', { memberId: member.id });
  await getComposer(page).waitFor();
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

export async function pickPhoto(page: Page) {
  await choosePhotos(page, [createPhotoFile()], 'Send a photo');
  await getText(page, 'Only the two of you').waitFor();
}

export function waitForSocket(page: Page) {
  return page.waitForFunction(() => globalThis.lapel?.socketClient.isReady());
}

/** Sends texts as `sender`, without his app, through a socket that `page` opens. */
export async function sendTextsAs(
  page: Page,
  backend: Backend,
  [sender, recipient]: Member[],
  bodies: string[],
) {
  const { accessToken } = await backend.signIn(sender);
  const frames = [
    { type: 'auth', accessToken },
    ...bodies.map((body) => ({
      type: 'message.send',
      clientId: crypto.randomUUID(),
      recipientId: recipient.id,
      kind: 'text',
      body,
    })),
    { type: 'ping' },
  ];
  await page.evaluate(
    ([url, events]) =>
      new Promise<void>((resolve) => {
        const socket = new WebSocket(url);
        socket.onopen = () => events.forEach((event) => socket.send(JSON.stringify(event)));
        socket.onmessage = ({ data }) => JSON.parse(data).type === 'pong' && socket.close();
        socket.onclose = () => resolve();
      }),
    [`${backend.url.replace('http', 'ws')}/ws`, frames] as const,
  );
}

/** The body, or else the kind, of each stored message in the member's latest conversation. */
export async function listStoredMessages(backend: Backend, member: Member): Promise<string[]> {
  const [conversation] = (await backend.requestAs(member, 'GET', '/conversations')).items;
  if (!conversation) return [];
  const page = await backend.requestAs(member, 'GET', `/conversations/${conversation.id}/messages`);
  return page.items.map(({ body, kind }) => body ?? kind);
}
