import { accountHandlers } from './account.handlers';
import { chatHandlers } from './chat.handlers';
import { feedHandlers } from './feed.handlers';
import { locationHandlers } from './location.handlers';
import type { OutboxHandler } from './outbox-handler';
import { relationshipHandlers } from './relationship.handlers';
import { reportHandlers } from './report.handlers';

const handlers = {
  ...accountHandlers,
  ...locationHandlers,
  ...relationshipHandlers,
  ...reportHandlers,
  ...chatHandlers,
  ...feedHandlers,
};

export type OutboxKind = keyof typeof handlers;
export type OutboxPayload<Kind extends OutboxKind> = Parameters<(typeof handlers)[Kind]['send']>[1];

export function getOutboxHandler(kind: OutboxKind): OutboxHandler<unknown> {
  return handlers[kind];
}
