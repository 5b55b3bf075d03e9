import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of the device. Sign-out keeps them. */
interface PreferencesState {
  theme: 'system' | 'light' | 'dark';
}

const initialState: PreferencesState = { theme: 'system' };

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
