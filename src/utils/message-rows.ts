import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from '@/constants/durations';
import type { Conversation, Message } from '@/services/generated/api';
import type { OutboxEntry } from '@/store/outbox/outbox.slice';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export type MessageState = 'sending' | 'sent' | 'delivered' | 'read' | 'failed';

/** The fields are primitives or stable objects, so an unchanged row does not render again. */
export interface MessageRow {
  key: string;
  source: Message | OutboxEntry<'message'>;
  sentAt: string;
  isOwn: boolean;
  /** Null for a received message. */
  state: MessageState | null;
  startsDay: boolean;
  /** Follows a recent message of the same sender. */
  continuesGroup: boolean;
  showsTime: boolean;
  showsState: boolean;
}

type Receipts = Pick<Conversation, 'deliveredSequence' | 'readSequence'>;
type BaseRow = Pick<MessageRow, 'key' | 'source' | 'sentAt' | 'isOwn' | 'state'>;

export function isStored(source: MessageRow['source']): source is Message {
  return 'sequence' in source;
}

/** Null for a photo or a gift. */
export function getMessageText(source: MessageRow['source']): string | null {
  if (isStored(source)) return source.body;
  return source.payload.kind === 'text' ? source.payload.body : null;
}

function getStoredState({ sequence }: Message, receipts: Receipts | null): MessageState {
  if (sequence <= (receipts?.readSequence ?? 0)) return 'read';
  return sequence <= (receipts?.deliveredSequence ?? 0) ? 'delivered' : 'sent';
}

function isSoonAfter(row: BaseRow, previousRow: BaseRow): boolean {
  const intervalMs = Date.parse(row.sentAt) - Date.parse(previousRow.sentAt);
  return intervalMs < GROUP_INTERVAL_MS && isSameDay(row.sentAt, previousRow.sentAt);
}

/** Lays out the stored messages and then the unsent ones, oldest first. */
export function buildMessageRows(
  ownId: string,
  messages: Message[],
  entries: OutboxEntry<'message'>[],
  receipts: Receipts | null,
): MessageRow[] {
  const storedRows = messages.map((message): BaseRow => {
    const isOwn = message.senderId === ownId;
    const state = isOwn ? getStoredState(message, receipts) : null;
    // An own message keeps the key of its outbox entry, so its bubble stays mounted.
    const key = isOwn ? message.clientId : `received-${message.id}`;
    return { key, source: message, sentAt: message.sentAt, isOwn, state };
  });
  const storedKeys = new Set(storedRows.map(({ key }) => key));
  const unsentRows = entries
    .filter(({ clientId }) => !storedKeys.has(clientId))
    .map((entry): BaseRow => {
      const state = entry.refusal ? 'failed' : 'sending';
      return { key: entry.clientId, source: entry, sentAt: entry.createdAt, isOwn: true, state };
    });

  const rows = [...storedRows, ...unsentRows];
  const lastRowByState = new Map(rows.map((row) => [row.state, row]));
  return rows.map((row, index) => {
    const previousRow = rows[index - 1];
    const nextRow = rows[index + 1];
    const showsState =
      row.state === 'failed' || (row.isOwn && lastRowByState.get(row.state) === row);
    const precedesPause = !nextRow || !isSoonAfter(nextRow, row);
    return {
      ...row,
      startsDay: !previousRow || !isSameDay(row.sentAt, previousRow.sentAt),
      continuesGroup: previousRow?.isOwn === row.isOwn && isSoonAfter(row, previousRow),
      showsTime: isStored(row.source) && (showsState || precedesPause),
      showsState,
    };
  });
}
