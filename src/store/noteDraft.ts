import {
  createListenerMiddleware,
  createSlice,
  isAnyOf,
  type Middleware,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { bestEffort } from '../helpers/errors';
import { saveNoteDraft } from '../operations/notes';
import type { Services } from '../types/services';
import { api } from './api';

const AUTOSAVE_DEBOUNCE_MS = 500;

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

/** Persists the draft, because the system may kill a backgrounded app during a long session. */
export function createNoteAutosave(services: Services): Middleware {
  const listener = createListenerMiddleware<{ noteDraft: typeof initialState }>();
  listener.startListening({
    matcher: isAnyOf(noteTyped, noteClosed),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(AUTOSAVE_DEBOUNCE_MS);
      await bestEffort(saveNoteDraft(services, listenerApi.getState().noteDraft.text));
    },
  });
  return listener.middleware;
}
