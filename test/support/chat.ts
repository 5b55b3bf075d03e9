import { randomUUID } from 'node:crypto';
import { buildMember } from './factories';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';
export const rafael = buildMember();

/** A text from Rafael. */
export function buildMessage(sequence: number, overrides = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    clientId: randomUUID(),
    senderId: rafael.id,
    kind: 'text',
    body: `Message ${sequence}`,
    photo: null,
    gift: null,
    sentAt: '2030-06-15T12:00:00.000Z',
    ...overrides,
  };
}

export function buildConversation(overrides = {}) {
  return {
    id: CONVERSATION_ID,
    memberId: rafael.id,
    member: rafael,
    lastMessage: buildMessage(1),
    unreadCount: 0,
    hasReplied: false,
    deliveredSequence: 0,
    readSequence: 0,
    ...overrides,
  };
}

/** Replaces the global WebSocket. The test plays the server through the returned sockets. */
export function installFakeSockets() {
  const sockets = [];
  globalThis.WebSocket = class {
    listeners = {};
    sentEvents = [];

    constructor(readonly url: string) {
      sockets.push(this);
    }
    addEventListener(type, listener) {
      this.listeners[type] = listener;
    }
    send(frame) {
      this.sentEvents.push(JSON.parse(frame));
    }
    close() {}

    accept() {
      this.listeners.open();
      this.emitEvent({ type: 'ready' });
    }
    emitEvent(event) {
      this.listeners.message({ data: JSON.stringify(event) });
    }
    emitClose(code = 1006) {
      this.listeners.close({ code });
    }
    listSent(type) {
      return this.sentEvents.filter((event) => event.type === type);
    }
  };
  return sockets;
}
