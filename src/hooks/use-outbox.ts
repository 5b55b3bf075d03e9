import { shallowEqual } from 'react-redux';
import type { OutboxKind } from '@/store/outbox/handlers';
import type { OutboxEntry } from '@/store/outbox/outbox.slice';
import { useAppSelector } from './use-store';

/** The unsent entries of the given kinds, oldest first. */
export function useOutboxEntries<Kind extends OutboxKind>(...kinds: Kind[]): OutboxEntry<Kind>[] {
  return useAppSelector(
    (state) => state.outbox.entries.filter(({ kind }) => kinds.includes(kind as Kind)),
    shallowEqual,
  ) as OutboxEntry<Kind>[];
}
