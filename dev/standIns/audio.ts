import type { Audio, Take } from '../../src/types/services';
import { createFiles, readFile, type Disk } from './files';

const TAKES_FOLDER = '/documents/takes';

/** Without these, the browser treats a long tone as noise and removes it. */
const RAW_SOUND = {
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: RAW_SOUND });
}

function close(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** The browser's real microphone and speaker. It records in whatever format the browser has. */
export function createBrowserAudio(disk: Disk): Audio {
  const player = document.createElement('audio');
  let loadedPath: string | null = null;
  let finishTake: (() => Promise<Take>) | null = null;

  return {
    discardUnfinished: () => createFiles(disk).remove(TAKES_FOLDER),

    async requestPermission() {
      const stream = await openMicrophone().catch(() => null);
      if (stream) close(stream);
      return stream !== null;
    },

    async start(onCutOff) {
      const stream = await openMicrophone();
      const recorder = new MediaRecorder(stream);
      const recorded = new Promise<Blob>((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(data);
      });
      for (const track of stream.getTracks()) track.onended = onCutOff;
      recorder.start();
      const startedAt = Date.now();

      finishTake = async () => {
        const durationSec = Math.round((Date.now() - startedAt) / 1000);
        const path = `${TAKES_FOLDER}/${startedAt}`;
        recorder.stop();
        close(stream);
        await disk.write(path, new Uint8Array(await (await recorded).arrayBuffer()));
        return { uri: `file://${path}`, durationSec };
      };
    },

    stop: () => finishTake?.() ?? Promise.reject(new Error('Nothing is being recorded')),

    async play(path, onEnd) {
      if (path !== loadedPath) {
        URL.revokeObjectURL(player.src);
        player.src = URL.createObjectURL(new Blob([await readFile(disk, path)]));
        loadedPath = path;
      }
      player.onended = () => onEnd('stopped');
      await player.play();
    },

    pause: () => player.pause(),
  };
}
