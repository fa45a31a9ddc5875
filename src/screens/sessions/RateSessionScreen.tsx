import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Advice } from '../../components/Advice';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { OptionRow } from '../../components/forms/OptionRow';
import { FormText } from '../../components/forms/TextField';
import { EDITED, useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Header, PageTitle } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { bestEffort } from '../../helpers/errors';
import { mayBeLeftRunning } from '../../helpers/sessionTimes';
import { describeRig } from '../../helpers/wording/gear';
import { dotted } from '../../helpers/wording/text';
import { formatDuration } from '../../helpers/wording/time';
import { leaveUnrated, rateSession } from '../../operations/sessions';
import type { SessionDetail } from '../../queries/sessions';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import { notify } from '../../store/notices';
import { verdictDraft } from '../../types/drafts';
import { typedMinutes } from '../../types/fields';
import type { Navigation, ScreenProps } from '../../types/routes';
import { EditableLine } from './EditableLine';
import { RatingPicker } from './RatingPicker';
import { RecorderAdvice } from './RecorderAdvice';

const HEADER = <Header title="Rate session" wayOut="close" />;

const verdictForm = verdictDraft.extend({
  newMinutes: typedMinutes,
  /** Whose step is ticked, so that correcting the reed does not carry the tick over. */
  stepDoneBy: z.string().nullable(),
});

export function RateSessionScreen({ route }: ScreenProps<'RateSession'>): ReactNode {
  return (
    <LoadedScreen query={api.useSessionQuery(route.params.sessionId)} header={HEADER}>
      {(detail) => <RateSession {...detail} />}
    </LoadedScreen>
  );
}

function RateSession({ session, reed, rig, step }: SessionDetail): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  const { form, submit, isDirty } = useDraft(verdictForm, {
    rating: null,
    closingNote: '',
    newMinutes: '',
    stepDoneBy: null,
  });
  const { control, setValue } = form;
  const [rating = null, stepDoneBy] = useWatch({ control, name: ['rating', 'stepDoneBy'] });
  const leaveScreen = useLeaveGuard(
    isDirty,
    () => void bestEffort(perform(leaveUnrated, session.id)),
  );
  const isStepDone = stepDoneBy === reed.id;
  const asksForLength = mayBeLeftRunning(session);
  const length = session.durationSec === null ? null : formatDuration(session.durationSec);

  async function save(verdict: z.output<typeof verdictForm>): Promise<void> {
    await perform(rateSession, session.id, {
      ...verdict,
      newMinutes: asksForLength ? verdict.newMinutes : null,
      breakInStepCompleted: isStepDone ? step?.number : null,
    });
    // With a null `setId` no suggestion advances, so Home would show no sign of the save.
    if (!session.setId) notify(`Session saved under ${reed.label}`);
    leaveScreen(() => navigation.popTo('Tabs', { screen: 'Rotations' }));
  }

  return (
    <Screen
      body="form"
      header={HEADER}
      footer={
        <>
          <Button label="Save" onPress={() => submit(save)} />
          <Button
            variant="plain"
            label="Skip rating"
            onPress={() => submit((verdict) => save({ ...verdict, rating: null }))}
          />
        </>
      }
    >
      <View>
        <PageTitle title={`How was ${reed.label}?`} />
        <EditableLine
          text={dotted(length, describeRig(rig))}
          onPress={() => navigation.push('EditSession', { sessionId: session.id })}
        />
      </View>
      {asksForLength && (
        <>
          <Advice
            title="How long did you play?"
            message={`The timer ran for ${length}. If it was left on, enter the real length.`}
          />
          <FormText
            control={control}
            name="newMinutes"
            label="Length in minutes"
            inputMode="numeric"
            placeholder={`Leave empty to keep ${length}`}
          />
        </>
      )}
      <RatingPicker value={rating} onChange={(value) => setValue('rating', value, EDITED)} />
      {step && (
        <RowCard>
          <OptionRow
            role="checkbox"
            title={`Completed break-in step ${step.number}`}
            subtitle={step.title}
            checked={isStepDone}
            onPress={() => setValue('stepDoneBy', isStepDone ? null : reed.id, EDITED)}
          />
        </RowCard>
      )}
      <FormText
        control={control}
        name="closingNote"
        label="Closing note"
        placeholder="Anything to remember next time?"
        multiline
      />
      <RecorderAdvice />
    </Screen>
  );
}
