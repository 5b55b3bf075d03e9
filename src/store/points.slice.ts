import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A spend that was sent and has had no definite answer. A retry repeats its key. */
interface PendingSpend {
  idempotencyKey: string;
  sentAtMs: number;
}

const initialState: { pendingSpends: Record<string, PendingSpend> } = { pendingSpends: {} };

export const pointsSlice = createSlice({
  name: 'points',
  initialState,
  reducers: {
    spendSent(state, { payload }: PayloadAction<PendingSpend & { itemId: string }>) {
      const { itemId, ...spend } = payload;
      state.pendingSpends[itemId] = spend;
    },
    spendAnswered(state, { payload: itemId }: PayloadAction<string>) {
      delete state.pendingSpends[itemId];
    },
  },
});

export const { spendSent, spendAnswered } = pointsSlice.actions;
