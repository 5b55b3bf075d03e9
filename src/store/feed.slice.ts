import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `draft` is the composer's text, which survives closing the composer and restarting. */
const initialState = { radiusKm: 25, draft: '' };

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedRadiusChanged(state, action: PayloadAction<number>) {
      state.radiusKm = action.payload;
    },
    statusDraftChanged(state, action: PayloadAction<string>) {
      state.draft = action.payload;
    },
  },
});

export const { feedRadiusChanged, statusDraftChanged } = feedSlice.actions;
