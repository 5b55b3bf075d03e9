import type { RateLimit } from '../adapters/rate-limiter.js';
import type { Context } from '../context.js';
import { createParameterError, parseInput } from '../http/api-error.js';
import { convertToApiError } from '../http/error-handler.js';
import { recordPendingDeliveries, recordReceipt } from '../modules/chat/receipts.service.js';
import { getRecipientId, sendMessage } from '../modules/chat/send.service.js';
import {
  loadSession,
  requireFinishedSetup,
  verifyAccessToken,
  type Session,
} from '../rules/sessions.js';
import type { Connection } from './connection.js';
import type { ConnectionRegistry } from './connection-registry.js';
import {
  authEventSchema,
  frameSchema,
  sendEventSchema,
  type SendEvent,
  type ServerEvent,
} from './events.schemas.js';

const FRAME_RATE_LIMIT: RateLimit = { name: 'frames', limit: 1200, windowSeconds: 60 };
const SEND_RATE_LIMIT: RateLimit = { name: 'messages', limit: 300, windowSeconds: 60 };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createParameterError('frame', 'malformed JSON');
  }
}

async function authenticate(
  context: Context,
  registry: ConnectionRegistry,
  connection: Connection,
  frame: unknown,
): Promise<void> {
  const event = authEventSchema.safeParse(frame);
  if (!event.success) return connection.closeAsUnauthorized();
  const { sessionId, expiresAt } = await verifyAccessToken(context, event.data.accessToken);
  const session = await loadSession(context, sessionId);
  requireFinishedSetup(session);
  await context.rateLimiter.consume(FRAME_RATE_LIMIT, session.memberId);
  if (!connection.isOpen) return;

  connection.identity = { memberId: session.memberId, sessionId };
  connection.expiresAt = expiresAt;
  registry.add(session.memberId, connection);
  connection.sendEvent({ type: 'ready' });
  // A sign-out since the first read found no connection to close, so read the session again.
  await loadSession(context, sessionId);
  await recordPendingDeliveries(context, session.memberId);
}

async function resolveRecipientId(context: Context, senderId: string, event: SendEvent) {
  const { conversationId, recipientId } = event;
  if (conversationId && !recipientId) return getRecipientId(context, senderId, conversationId);
  if (recipientId && !conversationId) return recipientId;
  throw createParameterError('conversationId', 'give either conversationId or recipientId');
}

async function answerSend(
  context: Context,
  session: Session,
  frame: { clientId: string },
): Promise<ServerEvent> {
  const { clientId } = frame;
  try {
    await context.rateLimiter.consume(SEND_RATE_LIMIT, session.memberId);
    const event = parseInput(sendEventSchema, frame);
    const message = await sendMessage(context, session, {
      clientId,
      recipientId: await resolveRecipientId(context, session.memberId, event),
      content:
        event.kind === 'text'
          ? { kind: 'text', body: event.body }
          : { kind: 'photo', photoId: event.photoId },
    });
    return { type: 'message.state', state: 'sent', message };
  } catch (cause) {
    const error = convertToApiError(context.logger, cause);
    const { status } = error;
    return { type: 'message.state', state: 'failed', clientId, status, error: error.toJSON() };
  }
}

async function handleEvent(
  context: Context,
  connection: Connection,
  { memberId, sessionId }: NonNullable<Connection['identity']>,
  frame: unknown,
): Promise<void> {
  await context.rateLimiter.consume(FRAME_RATE_LIMIT, memberId);
  const event = parseInput(frameSchema, frame);
  const session = await loadSession(context, sessionId);
  switch (event.type) {
    case 'ping':
      return connection.sendEvent({ type: 'pong' });
    case 'message.send':
      return connection.sendEvent(await answerSend(context, session, event));
    case 'message.delivered':
      return recordReceipt(context, memberId, 'delivered', event);
    case 'message.read':
      return recordReceipt(context, memberId, 'read', event);
  }
}

/** Never throws: an error that is not the refusal of a send closes this connection alone. */
export async function handleFrame(
  context: Context,
  registry: ConnectionRegistry,
  connection: Connection,
  text: string,
): Promise<void> {
  connection.closeIfExpired();
  if (!connection.isOpen) return;
  try {
    const frame = parseJson(text);
    if (connection.identity) await handleEvent(context, connection, connection.identity, frame);
    else await authenticate(context, registry, connection, frame);
  } catch (error) {
    connection.close(convertToApiError(context.logger, error));
  }
}
