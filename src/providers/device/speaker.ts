import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { fileUrlOf } from '../../helpers/paths';
import type { Audio } from '../../types/services';
import { setAudioMode } from './microphone';

export function createSpeaker(): Pick<Audio, 'play' | 'pause'> {
  let loaded: { path: string; player: AudioPlayer } | null = null;
  let wantedPath: string | null = null;

  function unload(): void {
    loaded?.player.pause();
    loaded?.player.removeAllListeners('playbackStatusUpdate');
    loaded?.player.remove();
    loaded?.player.release();
    loaded = null;
  }

  function load(path: string): AudioPlayer {
    if (loaded?.path === path) return loaded.player;
    unload();
    // Without this, pausing on iOS ends the audio session under a recorder that is just starting.
    const player = createAudioPlayer({ uri: fileUrlOf(path) }, { keepAudioSessionActive: true });
    loaded = { path, player };
    return player;
  }

  return {
    async play(path, onEnd) {
      wantedPath = path;
      await setAudioMode({ allowsRecording: false });
      if (wantedPath !== path) return;

      const player = load(path);
      player.removeAllListeners('playbackStatusUpdate');
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (!didJustFinish && !error) return;
        unload();
        onEnd(error ? 'failed' : 'finished');
      });
      player.play();
    },

    pause() {
      wantedPath = null;
      loaded?.player.pause();
    },
  };
}
