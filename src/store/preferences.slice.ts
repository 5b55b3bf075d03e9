import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of the device. Sign-out keeps them. */
interface PreferencesState {
  theme: 'system' | 'light' | 'dark';
  isCrashReportingEnabled: boolean;
  isAppLockEnabled: boolean;
  /** How long the app may stay in the background before it locks. */
  appLockDelayMinutes: number;
}

const initialState: PreferencesState = {
  theme: 'system',
  isCrashReportingEnabled: false,
  isAppLockEnabled: false,
  appLockDelayMinutes: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
