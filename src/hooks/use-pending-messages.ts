import { useMemo } from 'react';
import type { OutboxEntry } from '@/store/outbox/outbox.slice';
import { useOutboxEntries } from './use-outbox';

type PendingMessage = OutboxEntry<'message'>;

/** The sending and failed messages to one member, oldest first. */
export function usePendingMessages(memberId: string | undefined): PendingMessage[] {
  const entries = useOutboxEntries('message');
  return useMemo(
    () => entries.filter(({ payload }) => payload.recipientId === memberId),
    [entries, memberId],
  );
}
