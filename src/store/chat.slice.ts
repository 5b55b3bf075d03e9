import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ChatState {
  /** Unsent text, by the other member's id. */
  drafts: Record<string, string>;
  isNotificationPromptDismissed: boolean;
}

const initialState: ChatState = { drafts: {}, isNotificationPromptDismissed: false };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ memberId: string; text: string }>) {
      if (payload.text === '') delete state.drafts[payload.memberId];
      else state.drafts[payload.memberId] = payload.text;
    },
    notificationPromptDismissed(state) {
      state.isNotificationPromptDismissed = true;
    },
  },
});

export const { draftChanged, notificationPromptDismissed } = chatSlice.actions;
