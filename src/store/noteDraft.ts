import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The live session's unadded note. It lives here so that it outlasts a visit to another screen. */
export const noteDraftSlice = createSlice({
  name: 'noteDraft',
  initialState: { isOpen: false, text: '' },
  reducers: {
    noteTyped: (_state, { payload }: PayloadAction<string>) => ({ isOpen: true, text: payload }),
    noteClosed: () => ({ isOpen: false, text: '' }),
  },
});

export const { noteTyped, noteClosed } = noteDraftSlice.actions;
