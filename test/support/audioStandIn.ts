import { strToU8 } from 'fflate';
import { createFiles } from '../../dev/standIns/files';

/** An audio device that can be told to refuse, to be cut off, or to fail with a storage error. */
export function createAudioStandIn(disk, now) {
  let takes = 0;
  let startedAt = null;
  const audio = {
    isAllowed: true,
    failsOnStop: false,
    playing: null,
    cutOff: null,
    isRecording: () => startedAt !== null,

    requestPermission: async () => audio.isAllowed,
    discardUnfinished: () => createFiles(disk).remove('/documents/takes'),
    async start(onCutOff) {
      startedAt = now();
      audio.cutOff = onCutOff;
    },
    async stop() {
      const durationSec = Math.round((now() - startedAt) / 1000);
      startedAt = null;
      if (audio.failsOnStop) throw new Error('ENOSPC: no space left on device');
      const path = `/documents/takes/take ${++takes}.m4a`;
      await disk.write(path, strToU8(`sound of take ${takes}`));
      return { uri: `file://${encodeURI(path)}`, durationSec };
    },
    async play(path) {
      audio.playing = path;
    },
    pause() {
      audio.playing = null;
    },
  };
  return audio;
}
