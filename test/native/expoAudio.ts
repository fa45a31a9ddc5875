import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { CachesDirectoryPath, DocumentDirectoryPath } from './fileSystem';

export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const AudioQuality = { MAX: 0x7f };

/** The native side, for tests to look at and to meddle with. */
export const hardware = { granted: true, mode: {}, recorder: null, players: [] };

export const requestRecordingPermissionsAsync = async () => ({ granted: hardware.granted });

export async function setIsAudioActiveAsync(isActive) {
  hardware.isPlaybackBlocked = !isActive && Platform.OS === 'android';
}

export async function setAudioModeAsync(mode) {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  hardware.mode = mode;
}

class SharedObject extends EventEmitter {
  isReleased = false;

  release() {
    this.isReleased = true;
  }

  requireAlive() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }
}

class AudioRecorder extends SharedObject {
  uri = null;
  startedAt = null;
  pausedAt = null;
  failsToStop = false;

  constructor(flatOptions) {
    super();
    this.flatOptions = flatOptions;
    hardware.recorder = this;
  }

  async prepareToRecordAsync(options) {
    this.options = options;
    const parent = options.directory === 'document' ? DocumentDirectoryPath : CachesDirectoryPath;
    const folder = `${parent}/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;
    const path = `${folder}/recording-${randomUUID()}${options.extension}`;
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(path, 'sound');
    this.uri = pathToFileURL(path).href;
  }

  record() {
    if (!hardware.mode.allowsRecording) throw new Error('Recording not allowed');
    this.startedAt = Date.now();
  }

  /** A call or the background does this, with no event. */
  pause() {
    this.pausedAt = Date.now();
  }

  getStatus() {
    this.requireAlive();
    const { startedAt, pausedAt } = this;
    return {
      isRecording: startedAt !== null && pausedAt === null,
      durationMillis: startedAt === null ? 0 : (pausedAt ?? Date.now()) - startedAt,
    };
  }

  /** Forgets the duration, then reports the finish late, and twice. */
  finish(hasError) {
    this.startedAt = null;
    const status = { isFinished: true, hasError, url: hasError ? null : this.uri };
    for (const delay of [1, 2]) setTimeout(() => this.emit('recordingStatusUpdate', status), delay);
  }

  async stop() {
    this.finish(this.failsToStop);
  }
}

class AudioPlayer extends SharedObject {
  playing = false;

  play() {
    this.requireAlive();
    this.playing = !hardware.isPlaybackBlocked;
    this.emit('playbackStatusUpdate', { playing: true });
  }

  pause() {
    this.requireAlive();
    this.playing = false;
    this.emit('playbackStatusUpdate', { playing: false });
  }

  remove() {}
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer({ uri }, options) {
  const player = Object.assign(new AudioPlayer(), { uri, options });
  hardware.players.push(player);
  return player;
}
