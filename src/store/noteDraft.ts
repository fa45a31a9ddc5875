import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { bestEffort } from '../helpers/errors';
import { saveNoteDraft } from '../operations/notes';
import { api } from './api';
import type { Thunk } from './store';

const initialState = { isOpen: false, text: '' };

/** The running session's unsubmitted note. It is store state so that it survives navigation. */
export const noteDraftSlice = createSlice({
  name: 'noteDraft',
  initialState,
  reducers: {
    noteTyped: (_state, { payload }: PayloadAction<string>) => ({ isOpen: true, text: payload }),
    noteClosed: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.launch.matchFulfilled, (_state, { payload }) =>
      payload?.noteDraft ? { isOpen: true, text: payload.noteDraft } : initialState,
    ),
});

export const { noteTyped, noteClosed } = noteDraftSlice.actions;

/**
 * Persists `text`, because the system may kill a backgrounded app during a session. It is not
 * debounced: a delayed write could follow `addNote` and restore a note that was already submitted.
 */
export function updateNoteDraft(text: string): Thunk {
  return (dispatch, _getState, { services }) => {
    dispatch(noteTyped(text));
    void bestEffort(saveNoteDraft(services, text));
  };
}
