import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createRecorder, type Recorder } from '../operations/recorder';
import type { Services } from '../types/services';
import { api } from './api';
import { audioSlice, reportRecorder } from './audio';
import { noteDraftSlice } from './noteDraft';
import { reedListSlice } from './reedList';

export interface Dependencies {
  services: Services;
  recorder: Recorder;
}

const reducer = combineSlices(api, audioSlice, noteDraftSlice, reedListSlice);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Dependencies, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Dependencies, UnknownAction>;

export function createStore(services: Services): EnhancedStore<State> {
  const recorder: Recorder = createRecorder(services, (state, outcome) =>
    store.dispatch(reportRecorder(state, outcome)),
  );
  const extraArgument: Dependencies = { services, recorder };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // The two development checks walk every cached row on every action.
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}
