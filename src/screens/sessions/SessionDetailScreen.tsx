import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { deletion, MenuButton } from '../../components/dialogs/MenuButton';
import { useAsk } from '../../components/dialogs/useAsk';
import { Header, PageTitle } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { FactRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { RecordingRow } from '../../components/sessions/RecordingRow';
import { Stats } from '../../components/Stats';
import { useLeaveScreen } from '../../components/useLeaveScreen';
import { kindsFor } from '../../helpers/gearFit';
import { gearNoun, UNKNOWN_GEAR } from '../../helpers/wording/gear';
import { capitalized, dotted, listedCounts, sentences } from '../../helpers/wording/text';
import { formatDay, formatDuration, formatTimeOfDay } from '../../helpers/wording/time';
import { deleteSession } from '../../operations/sessions';
import { useToday } from '../../providers/TodayProvider';
import type { SessionDetail } from '../../queries/sessions';
import { api } from '../../store/api';
import { usePerform, useWhileShown } from '../../store/hooks';
import type { Navigation, ScreenProps } from '../../types/routes';
import { SessionNotes } from './SessionNotes';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactNode {
  const query = api.useSessionQuery(route.params.sessionId, useWhileShown());
  return <LoadedScreen query={query}>{(detail) => <SessionPage detail={detail} />}</LoadedScreen>;
}

function SessionPage({ detail }: { detail: SessionDetail }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { session, reed, rig, setName, notes, recordings } = detail;
  const { startedAt, durationSec, rating, breakInStepCompleted: step } = session;
  return (
    <Screen header={<SessionHeader {...detail} />}>
      <PageTitle
        title={formatDay(startedAt, useToday())}
        subtitle={dotted(
          `Started ${formatTimeOfDay(startedAt)}`,
          setName,
          step !== null && `Completed break-in step ${step}`,
        )}
      />
      <Card>
        <Stats
          stats={[
            { name: 'Rating', value: rating === null ? null : String(rating) },
            { name: 'Length', value: formatDuration(durationSec ?? 0) },
          ]}
        />
      </Card>
      <RowCard>
        <FactRow
          name="Reed"
          value={reed.label}
          onPress={() => navigation.push('ReedDetail', { reedId: reed.id })}
        />
        {kindsFor(rig).map((kind) => {
          const gear = rig[kind];
          return (
            <FactRow
              key={kind}
              name={capitalized(gearNoun(kind, rig.reedType))}
              value={gear?.name ?? UNKNOWN_GEAR}
              onPress={
                gear ? () => navigation.push('GearDetail', { kind, id: gear.id }) : undefined
              }
            />
          );
        })}
      </RowCard>
      <SessionNotes session={session} notes={notes} />
      {recordings.length > 0 && (
        <Section title="Recordings">
          <RowCard>
            {recordings.map((recording) => (
              <RecordingRow key={recording.id} recording={recording} rig={rig} />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}

function SessionHeader({
  session: { id: sessionId },
  notes,
  recordings,
}: SessionDetail): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  const ask = useAsk();
  const leaveScreen = useLeaveScreen();

  async function remove(): Promise<void> {
    const contents = listedCounts({ note: notes.length, recording: recordings.length });
    const isDeleted = await ask({
      title: 'Delete this session?',
      message: sentences(
        contents && `Its ${contents} will be deleted too.`,
        'This cannot be undone.',
      ),
      choices: [
        { label: 'Delete', variant: 'danger', onPress: () => perform(deleteSession, sessionId) },
      ],
    });
    if (isDeleted) leaveScreen();
  }

  return (
    <Header>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.push('EditSession', { sessionId, withRating: true })}
      />
      <MenuButton subject="This session" items={[deletion('Delete session', remove)]} />
    </Header>
  );
}
