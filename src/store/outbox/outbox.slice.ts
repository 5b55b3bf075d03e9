import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestError } from '@/services/request-error';
import type { OutboxKind, OutboxPayload } from './handlers';

export type Refusal = Pick<RequestError, 'code' | 'details'> & {
  /** When a rate limit ends, by the device's clock. */
  retryAtMs?: number;
};

export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: {
    clientId: string;
    kind: K;
    payload: OutboxPayload<K>;
    createdAt: string;
    refusal?: Refusal;
  };
}[Kind];

const initialState: { entries: OutboxEntry[] } = { entries: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entryQueued(state, action: PayloadAction<OutboxEntry>) {
      state.entries.push(action.payload);
    },
    entryRemoved(state, action: PayloadAction<string>) {
      state.entries = state.entries.filter(({ clientId }) => clientId !== action.payload);
    },
    entryRefusalSet(
      state,
      action: PayloadAction<{ clientId: string; refusal: Refusal | undefined }>,
    ) {
      const entry = state.entries.find(({ clientId }) => clientId === action.payload.clientId);
      if (entry) entry.refusal = action.payload.refusal;
    },
  },
});

export const { entryQueued, entryRemoved, entryRefusalSet } = outboxSlice.actions;
