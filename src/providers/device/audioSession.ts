import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { bestEffort } from '../../helpers/errors';

/** `setAudioModeAsync` replaces the whole mode, so every field is passed on each call. */
export function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Lets other apps resume audio. Android releases audio focus itself, and this call would disable playback. */
export async function deactivateAudioSession(): Promise<void> {
  if (Platform.OS === 'ios') await bestEffort(setIsAudioActiveAsync(false));
}
