import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { audioPath } from '../operations/audioFiles';
import type { RecorderState, TakeOutcome } from '../operations/recorder';
import type { Recording } from '../types/records';
import { api, LOG_TAG } from './api';
import { notify } from './notices';
import type { Thunk } from './store';

interface AudioState {
  recorder: RecorderState;
  playingId: string | null;
}

const OUTCOME_NOTICES: Record<TakeOutcome, string> = {
  asked: 'Recording saved',
  cap: 'Recording stopped at the 10-minute limit and was saved.',
  storage: 'Storage is full. Recording stopped, and the audio so far was kept.',
  interrupted: 'Recording was interrupted. The audio so far was saved.',
  unsaved: 'The recording could not be saved yet.',
  lost: 'The recording failed. Your session is not affected.',
};

const initialState: AudioState = { recorder: { phase: 'idle' }, playingId: null };

export const audioSlice = createSlice({
  name: 'audio',
  initialState,
  reducers: {
    recorderChanged(state, { payload }: PayloadAction<RecorderState>) {
      state.recorder = payload;
      if (payload.phase === 'recording') state.playingId = null;
    },
    playbackStarted(state, { payload }: PayloadAction<string>) {
      state.playingId = payload;
    },
    playbackStopped(state, { payload }: PayloadAction<string>) {
      if (state.playingId === payload) state.playingId = null;
    },
  },
  selectors: {
    selectRecorder: (state) => state.recorder,
    selectIsRecording: (state) => state.recorder.phase === 'recording',
    selectPlayingId: (state) => state.playingId,
  },
});

export const { selectRecorder, selectIsRecording, selectPlayingId } = audioSlice.selectors;
const { recorderChanged, playbackStarted, playbackStopped } = audioSlice.actions;

export function reportRecorder(state: RecorderState, outcome?: TakeOutcome): Thunk {
  return (dispatch) => {
    dispatch(recorderChanged(state));
    if (!outcome) return;
    dispatch(api.util.invalidateTags([LOG_TAG]));
    notify(OUTCOME_NOTICES[outcome]);
  };
}

export function startRecording(sessionId: string): Thunk<Promise<void>> {
  return (_dispatch, _getState, { recorder }) => recorder.start(sessionId);
}

export function stopRecording(): Thunk<Promise<void>> {
  return (_dispatch, _getState, { recorder }) => recorder.stop();
}

export function play({ id, fileName }: Recording): Thunk<Promise<void>> {
  return async (dispatch, getState, { services: { audio, files } }) => {
    if (selectIsRecording(getState())) return;

    function onEnd(outcome: 'stopped' | 'failed'): void {
      dispatch(playbackStopped(id));
      if (outcome === 'failed') notify('This recording cannot be played.');
    }
    dispatch(playbackStarted(id));
    await audio.play(audioPath(files, fileName), onEnd).catch(() => onEnd('failed'));
  };
}

export function pause(recordingId: string): Thunk {
  return (dispatch, getState, { services }) => {
    if (selectPlayingId(getState()) !== recordingId) return;
    services.audio.pause();
    dispatch(playbackStopped(recordingId));
  };
}
