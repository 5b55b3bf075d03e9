import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** The account whose data is on the device. An expired session keeps it, with its outbox. */
  memberId: string | null;
  isSignedIn: boolean;
}

const initialState: SessionState = { memberId: null, isSignedIn: false };

/** Returns every slice of account data to its initial state. */
export const accountCleared = createAction('account/cleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<string>) => ({
      memberId: action.payload,
      isSignedIn: true,
    }),
    sessionExpired: (state) => ({ ...state, isSignedIn: false }),
  },
});

export const { signedIn, sessionExpired } = sessionSlice.actions;
