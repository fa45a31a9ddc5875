import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/dialogs/useAsk';
import { TextField } from '../../components/forms/TextField';
import { useFieldError } from '../../components/forms/useFieldError';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { StepCard } from '../../components/reeds/StepCard';
import { Screen } from '../../components/Screen';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { mayBeAccidental } from '../../helpers/sessionTimes';
import { listedCounts, sentences } from '../../helpers/wording/text';
import { addNote } from '../../operations/notes';
import { deleteSession, endSession } from '../../operations/sessions';
import type { SessionDetail } from '../../queries/sessions';
import { api } from '../../store/api';
import { selectIsRecording, stopRecording } from '../../store/audio';
import { useAppDispatch, useAppSelector, usePerform } from '../../store/hooks';
import { noteClosed, noteTyped, updateNoteDraft } from '../../store/noteDraft';
import { layout } from '../../theme';
import type { Navigation, ScreenProps } from '../../types/routes';
import { NowPlaying } from './NowPlaying';
import { RecordButton } from './RecordButton';
import { RecorderAdvice } from './RecorderAdvice';
import { Timeline } from './Timeline';

const HEADER = <Header title="Playing" wayOut="minimise" />;

export function LiveSessionScreen({ route }: ScreenProps<'LiveSession'>): ReactNode {
  return (
    <LoadedScreen query={api.useSessionQuery(route.params.sessionId)} header={HEADER}>
      {(detail) => <LiveSession detail={detail} />}
    </LoadedScreen>
  );
}

function LiveSession({ detail }: { detail: SessionDetail }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const perform = usePerform();
  const ask = useAsk();
  const leaveScreen = useLeaveScreen();
  const draft = useAppSelector((state) => state.noteDraft);
  const isRecording = useAppSelector(selectIsRecording);
  const { error, attempt, clearError } = useFieldError();
  const sessionId = detail.session.id;
  const hasDraft = draft.text.trim() !== '';

  async function openOrAddNote(): Promise<void> {
    if (hasDraft) await perform(addNote, sessionId, draft.text);
    dispatch(draft.isOpen ? noteClosed() : noteTyped(''));
  }

  function offerToDiscard(): Promise<boolean> {
    const contents = listedCounts({
      note: detail.notes.length + Number(hasDraft),
      recording: detail.recordings.length + Number(isRecording),
    });
    return ask({
      title: 'Discard this session?',
      message: sentences(
        'It lasted under 10 seconds.',
        contents && `Its ${contents} would go with it.`,
      ),
      choices: [
        { label: 'Discard', variant: 'danger', onPress: () => perform(deleteSession, sessionId) },
      ],
      dismissLabel: 'Keep',
    });
  }

  async function end(): Promise<void> {
    const ended = await perform(endSession, sessionId, draft.text);
    dispatch(noteClosed());
    await dispatch(stopRecording());
    if (mayBeAccidental(ended) && (await offerToDiscard())) leaveScreen();
    else leaveScreen(() => navigation.replace('RateSession', { sessionId }));
  }

  return (
    <Screen
      body="form"
      header={HEADER}
      footer={<Button icon="stop" label="End" onPress={() => attempt(end)} />}
    >
      <NowPlaying {...detail} />
      {detail.step && <StepCard step={detail.step} />}
      <View style={layout.wrap}>
        <View style={styles.half}>
          <Button
            variant={hasDraft ? 'primary' : 'tonal'}
            icon="note-plus-outline"
            label="Add note"
            onPress={() => attempt(openOrAddNote)}
          />
        </View>
        <View style={styles.half}>
          <RecordButton sessionId={sessionId} />
        </View>
      </View>
      {draft.isOpen && (
        <TextField
          autoFocus
          multiline
          label="Note"
          placeholder="How does it feel?"
          value={draft.text}
          error={error}
          onChange={clearError}
          onChangeText={(text) => dispatch(updateNoteDraft(text))}
        />
      )}
      <RecorderAdvice />
      <Timeline {...detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
