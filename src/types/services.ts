import type { ComponentType } from 'react';
import type { Repository } from './repository';

export interface Take {
  uri: string;
  durationSec: number;
}

export interface Audio {
  requestPermission(): Promise<boolean>;
  /** `onCutOff` reports that the system ended the take. `stop` still hands over what was captured. */
  start(onCutOff: () => void): Promise<void>;
  stop(): Promise<Take>;
  /** Deletes what is left of takes that the app was killed in the middle of. */
  discardUnfinished(): Promise<void>;
  /** Resumes the file if it is the paused one. `onEnd` reports that it stopped by itself. */
  play(path: string, onEnd: (outcome: 'stopped' | 'failed') => void): Promise<void>;
  pause(): void;
}

export interface FileEntry {
  name: string;
  bytes: number;
}

export interface Files {
  /** Holds the recordings for good. */
  audioFolder: string;
  /** Holds work in progress, and is emptied at launch. */
  scratchFolder: string;
  /** The files directly inside a folder; none if it does not exist. */
  list(folder: string): Promise<FileEntry[]>;
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  makeFolder(path: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface Zip {
  /** Every entry under its path in the zip, with the unpacked size that it claims. */
  list(zipPath: string): Promise<FileEntry[]>;
  /** Unpacks the named files, and everything inside the named folders. */
  unpack(zipPath: string, names: string[], intoFolder: string): Promise<void>;
  /** Puts the folder's contents at the root of a new zip. */
  pack(folder: string, zipPath: string): Promise<void>;
}

/** The system's own screens for handing files in and out. Cancelling one is not an error. */
export interface Documents {
  /** The path of a private copy of the chosen file, or null if none was chosen. */
  pick(): Promise<string | null>;
  share(zipPath: string): Promise<void>;
  /** Present where the share sheet may offer no way to save. Says whether the file was saved. */
  save?: (zipPath: string) => Promise<boolean>;
}

export interface System {
  openSettings(): Promise<void>;
  /** Holds the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Listens until the returned function is called. */
  onBackground(listener: () => void): () => void;
}

export interface DatePickerProps {
  label: string;
  /** A plain date, as in 2026-12-20. */
  value: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

/** All that the app needs from the device that it runs on. */
export interface Services {
  repository: Repository;
  audio: Audio;
  files: Files;
  zip: Zip;
  documents: Documents;
  system: System;
  DatePicker: ComponentType<DatePickerProps>;
  now: () => Date;
  newId: () => string;
}
