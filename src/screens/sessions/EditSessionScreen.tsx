import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Button, LinkButton } from '../../components/Button';
import { FormText } from '../../components/forms/TextField';
import { EDITED, useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { GearPicker } from '../../components/gear/GearPicker';
import { Header } from '../../components/Header';
import { Loaded, LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { kindsFor, rigOf } from '../../helpers/gearFit';
import { prefillGear, withInstrumentPicked } from '../../helpers/gearPrefill';
import { formatDuration } from '../../helpers/wording/time';
import { correctSession } from '../../operations/sessions';
import type { SessionDetail } from '../../queries/sessions';
import { api } from '../../store/api';
import { usePerform } from '../../store/hooks';
import { correctionDraft } from '../../types/drafts';
import { minutes, typedMinutes } from '../../types/fields';
import type { Gear, Kit } from '../../types/gear';
import type { ScreenProps } from '../../types/routes';
import { RatingPicker } from './RatingPicker';
import { ReedPicker } from './ReedPicker';

type Props = ScreenProps<'EditSession'>;

const correctionForm = correctionDraft.extend({ newMinutes: typedMinutes });

export function EditSessionScreen(props: Props): ReactNode {
  const query = api.useSessionQuery(props.route.params.sessionId);
  return (
    <LoadedScreen query={query}>
      {(detail) => <EditSession {...props} detail={detail} />}
    </LoadedScreen>
  );
}

function EditSession({ route, detail }: Props & { detail: SessionDetail }): ReactNode {
  const perform = usePerform();
  const { session } = detail;
  const hasEnded = session.state === 'ended';
  const seconds = session.durationSec ?? 0;
  const shownMinutes = minutes.safeParse(seconds < 60 ? null : Math.round(seconds / 60)).data;
  const { form, submit, isDirty } = useDraft(correctionForm, {
    ...correctionDraft.parse(session),
    newMinutes: String(shownMinutes ?? ''),
  });
  const { control, setValue } = form;
  const [reedId, rating = null, instrumentId = null, mouthpieceId = null] = useWatch({
    control,
    name: ['reedId', 'rating', 'instrumentId', 'mouthpieceId'],
  });
  const leaveScreen = useLeaveGuard(isDirty);
  const kitQuery = api.useKitQuery();
  const { data: profile } = api.useReedProfileQuery(reedId);

  function selectInstrument(instrument: Gear | null, kit: Kit): void {
    const selectedId = instrument?.id ?? null;
    setValue('instrumentId', selectedId, EDITED);
    // A null `mouthpieceId` stays null: a guess would attribute the rating to the wrong gear.
    if (!mouthpieceId || !profile || selectedId === instrumentId) return;
    const picks = withInstrumentPicked({ mouthpiece: mouthpieceId }, instrument, kit);
    const { rig } = prefillGear({ ...profile, kit, setInstrumentId: null }, picks);
    selectMouthpiece(rig.mouthpiece);
  }

  function selectMouthpiece(mouthpiece: Gear | null): void {
    setValue('mouthpieceId', mouthpiece?.id ?? null, EDITED);
  }

  async function save({
    newMinutes,
    ...correction
  }: z.output<typeof correctionForm>): Promise<void> {
    // The field shows a rounded length, and saving that back would move the end.
    await perform(correctSession, session.id, {
      ...correction,
      newMinutes: newMinutes === shownMinutes ? null : newMinutes,
    });
    leaveScreen();
  }

  return (
    <Screen
      body="form"
      header={<Header title={hasEnded ? 'Edit session' : 'Change gear'} />}
      footer={<Button label="Save" onPress={() => submit(save)} />}
    >
      {route.params.withRating && (
        <Section
          title="Rating"
          action={
            rating !== null && (
              <LinkButton text="Clear rating" onPress={() => setValue('rating', null, EDITED)} />
            )
          }
        >
          <RatingPicker value={rating} onChange={(value) => setValue('rating', value, EDITED)} />
        </Section>
      )}
      {hasEnded && (
        <>
          <FormText
            control={control}
            name="newMinutes"
            label="Length in minutes"
            inputMode="numeric"
            placeholder={formatDuration(seconds)}
          />
          <ReedPicker
            withRetired
            summary={profile}
            onPick={(id) => setValue('reedId', id, EDITED)}
          />
        </>
      )}
      <Loaded query={kitQuery}>
        {(kit) => {
          const rig = rigOf(
            (profile ?? detail).reed.instrumentType,
            { instrumentId, mouthpieceId },
            kit,
          );
          return kindsFor(rig).map((kind) => (
            <GearPicker
              key={kind}
              kind={kind}
              rig={rig}
              kit={kit}
              onPick={(gear) =>
                kind === 'instrument' ? selectInstrument(gear, kit) : selectMouthpiece(gear)
              }
            />
          ));
        }}
      </Loaded>
    </Screen>
  );
}
