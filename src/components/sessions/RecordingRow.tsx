import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Rig } from '../../helpers/gearFit';
import { describePlayedOn } from '../../helpers/wording/gear';
import { dotted, spoken } from '../../helpers/wording/text';
import { formatDay, formatTimeOfDay, formatTimer } from '../../helpers/wording/time';
import { useToday } from '../../providers/TodayProvider';
import { api } from '../../store/api';
import { pause, play, selectIsRecording, selectPlayingId } from '../../store/audio';
import { useAppDispatch, useAppSelector, useWhileShown } from '../../store/hooks';
import type { Recording } from '../../types/records';
import { Icon } from '../Icon';
import { rowStyle, RowText } from '../Row';
import { Touchable } from '../Touchable';

interface Props {
  recording: Recording;
  /** With the gear given, the row also names it and the date. */
  rig?: Rig;
  leading?: ReactNode;
}

export function RecordingRow({ recording, rig, leading }: Props): ReactNode {
  const { id, createdAt, durationSec, fileName } = recording;
  const today = useToday();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => selectPlayingId(state) === id);
  const isRecording = useAppSelector(selectIsRecording);
  const { data: hasAudio = true } = api.useHasAudioQuery(fileName, useWhileShown());
  // Sound must not go on where there is no button to stop it.
  useFocusEffect(useCallback(() => () => dispatch(pause(id)), [dispatch, id]));

  const title = dotted('Recording', formatTimer(durationSec).replace(/^0/, ''));
  if (!hasAudio) {
    return (
      <View accessible style={rowStyle}>
        {leading}
        <RowText title="Audio unavailable" subtitle={dotted(title, formatDay(createdAt, today))} />
        <Icon name="volume-off" tone="muted" />
      </View>
    );
  }

  const subtitle =
    rig &&
    dotted(`${formatDay(createdAt, today)}, ${formatTimeOfDay(createdAt)}`, describePlayedOn(rig));
  return (
    <Touchable
      label={spoken(`${isPlaying ? 'Pause' : 'Play'} ${title}`, subtitle)}
      disabled={isRecording}
      repeatable
      onPress={() => dispatch(isPlaying ? pause(id) : play(recording))}
      style={rowStyle}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <Icon name={isPlaying ? 'pause' : 'play'} tone="primary" size={28} />
    </Touchable>
  );
}
