import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { fileUrlOf } from '../../helpers/paths';
import type { Audio } from '../../types/services';
import { setAudioMode, deactivateAudioSession } from './audioSession';

export function createSpeaker(): Pick<Audio, 'play' | 'pause'> {
  let loaded: { path: string; player: AudioPlayer } | null = null;
  let requestedPath: string | null = null;

  function pause(): void {
    if (requestedPath === null) return;
    requestedPath = null;
    loaded?.player.removeAllListeners('playbackStatusUpdate');
    loaded?.player.pause();
    void deactivateAudioSession();
  }

  function unload(): void {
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
    pause,

    async play(path, onEnd) {
      pause();
      requestedPath = path;
      await setAudioMode({ allowsRecording: false });
      if (requestedPath !== path) return;

      const player = load(path);
      let hasStarted = false;
      player.addListener(
        'playbackStatusUpdate',
        ({ playing, isBuffering, didJustFinish, error }) => {
          const isOver = didJustFinish || Boolean(error);
          // A call, the background or unplugged headphones.
          const wasPaused = hasStarted && !playing && !isBuffering;
          hasStarted ||= playing;
          if (!isOver && !wasPaused) return;
          pause();
          unload();
          onEnd(error ? 'failed' : 'stopped');
        },
      );
      player.play();
    },
  };
}
