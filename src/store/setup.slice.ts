import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SetupStep } from '@/utils/setup-steps';

/** What the server does not hold until setup is complete. */
interface SetupState {
  /** The step that was last open on this device. */
  step: SetupStep | null;
  announceJoin: boolean;
  inviteCode: string;
}

const initialState: SetupState = { step: null, announceJoin: false, inviteCode: '' };

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    setupChanged: (state, action: PayloadAction<Partial<SetupState>>) => ({
      ...state,
      ...action.payload,
    }),
    setupCompleted: () => initialState,
  },
});

export const { setupChanged, setupCompleted } = setupSlice.actions;
