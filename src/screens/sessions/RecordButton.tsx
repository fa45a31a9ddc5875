import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { selectIsRecording, startRecording, stopRecording } from '../../store/audio';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function RecordButton({ sessionId }: { sessionId: string }): ReactNode {
  const dispatch = useAppDispatch();
  return useAppSelector(selectIsRecording) ? (
    <Button
      variant="danger"
      icon="stop"
      label="Stop recording"
      onPress={() => dispatch(stopRecording())}
    />
  ) : (
    <Button
      variant="tonal"
      icon="microphone"
      label="Record"
      onPress={() => dispatch(startRecording(sessionId))}
    />
  );
}
