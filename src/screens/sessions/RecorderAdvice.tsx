import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Advice } from '../../components/Advice';
import { Icon } from '../../components/Icon';
import { Timer } from '../../components/sessions/Timer';
import { Caption } from '../../components/Text';
import { useServices } from '../../providers/services';
import { selectRecorder, stopRecording } from '../../store/audio';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../theme';

/** Shows the elapsed time while recording, or the recorder's error state. */
export function RecorderAdvice(): ReactNode {
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const recorder = useAppSelector(selectRecorder);
  switch (recorder.phase) {
    case 'idle':
      return null;
    case 'recording':
      return (
        <View style={[layout.wrap, styles.centered]}>
          <Icon name="record" tone="drop" size={18} />
          <Timer startedAt={recorder.take.startedAt} variant="strong" tone="drop" />
          <Caption>Recording, up to 10 minutes</Caption>
        </View>
      );
    case 'denied':
      return (
        <Advice
          message="Microphone access is off; enable it in system settings to record"
          action={{ text: 'Open settings', onPress: () => system.openSettings() }}
        />
      );
    case 'unsaved':
      return (
        <Advice
          message="Your last recording is not saved yet. If storage is full, free some space first."
          action={{ text: 'Save recording', onPress: () => dispatch(stopRecording()) }}
        />
      );
  }
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
