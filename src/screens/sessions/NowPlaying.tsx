import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReedArt } from '../../components/reeds/ReedArt';
import { Timer } from '../../components/sessions/Timer';
import { Caption, Text } from '../../components/Text';
import { describeRig } from '../../helpers/wording/gear';
import { formatTimeOfDay } from '../../helpers/wording/time';
import type { HistoryEntry } from '../../queries/sessions';
import { SPACE, TYPE } from '../../theme';
import type { Navigation } from '../../types/routes';
import { EditableLine } from './EditableLine';

/** At this share of the screen's width, even "16:00:00" fits on one line. */
const DIGIT_SIZE_PER_WIDTH = 0.19;
/** In a shorter window, `ReedArt` would push the note field and the recording timer off screen. */
const MIN_HEIGHT_FOR_ART = 700;

export function NowPlaying({ session, reed, rig }: HistoryEntry): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { width, height, fontScale } = useWindowDimensions();
  const fontSize = Math.min(TYPE.timer.fontSize, width * DIGIT_SIZE_PER_WIDTH);
  const showsArt = height / fontScale >= MIN_HEIGHT_FOR_ART;
  return (
    <View style={styles.stage}>
      {showsArt && <ReedArt type={reed.instrumentType} height={112} />}
      <Text role="heading" variant="title" centered style={showsArt && styles.label}>
        {reed.label}
      </Text>
      <EditableLine
        text={describeRig(rig) || 'No gear chosen'}
        onPress={() => navigation.push('EditSession', { sessionId: session.id })}
      />
      <Timer
        startedAt={session.startedAt}
        endedAt={session.endedAt}
        variant="timer"
        maxFontSizeMultiplier={1}
        style={{ fontSize }}
      />
      <Caption>{`Started ${formatTimeOfDay(session.startedAt)}`}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingVertical: SPACE.s },
  label: { marginTop: SPACE.m },
});
