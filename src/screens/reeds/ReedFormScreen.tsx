import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useDraft } from '../../components/forms/useDraft';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Header } from '../../components/Header';
import { LoadedScreen } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { dotted } from '../../helpers/wording/text';
import { saveReed, type SavedReed } from '../../operations/reeds';
import type { ReedFormData } from '../../queries/reeds';
import { api } from '../../store/api';
import { useAppDispatch, usePerform } from '../../store/hooks';
import { notify } from '../../store/notices';
import { filterChosen } from '../../store/reedList';
import { reedDraft, type ReedDraft } from '../../types/drafts';
import type { ScreenProps } from '../../types/routes';
import { ReedFields } from './ReedFields';

type Props = ScreenProps<'ReedForm'>;

export function ReedFormScreen(props: Props): ReactNode {
  const query = api.useReedFormQuery(props.route.params.reedId ?? null);
  return <LoadedScreen query={query}>{(data) => <ReedForm {...props} data={data} />}</LoadedScreen>;
}

function ReedForm({ route, navigation, data }: Props & { data: ReedFormData }): ReactNode {
  const { reedId, thenGoBack } = route.params;
  const perform = usePerform();
  const dispatch = useAppDispatch();
  const [added, setAdded] = useState(0);
  const { form, submit, isDirty } = useDraft(reedDraft, startingValues(data));
  const leaveScreen = useLeaveGuard(isDirty);

  async function store(draft: ReedDraft): Promise<SavedReed> {
    const saved = await perform(saveReed, draft, reedId);
    // Under another filter, a new reed would seem to have vanished.
    if (!reedId) dispatch(filterChosen('in_play'));
    return saved;
  }

  async function save(draft: ReedDraft): Promise<void> {
    const saved = await store(draft);
    if (reedId || thenGoBack) leaveScreen();
    else leaveScreen(() => navigation.replace('ReedDetail', { reedId: saved.reedId }));
  }

  async function saveAndContinue(draft: ReedDraft): Promise<void> {
    const { nextLabel } = await store(draft);
    form.reset({ ...form.getValues(), label: nextLabel });
    setAdded(added + 1);
    notify(`Added “${draft.label}”. Next is “${nextLabel}”.`);
  }

  return (
    <Screen
      body="form"
      header={
        <Header title={reedId ? 'Edit reed' : dotted('New reed', added > 0 && `${added} added`)}>
          {added > 0 && <Button variant="plain" label="Done" onPress={() => navigation.goBack()} />}
        </Header>
      }
      footer={
        <>
          <Button label="Save" onPress={() => submit(save)} />
          {!reedId && (
            <Button
              variant="plain"
              label="Save and add another"
              onPress={() => submit(saveAndContinue)}
            />
          )}
        </>
      }
    >
      <ReedFields form={form} kit={data.kit} cycles={data.cycles} />
    </Screen>
  );
}

function startingValues({ reed, usualType }: ReedFormData): ReedDraft {
  return {
    label: reed?.label ?? '',
    instrumentType: reed?.instrumentType ?? usualType,
    brandCut: reed?.brandCut ?? '',
    strength: reed?.strength ?? '',
    purchasedOn: reed?.purchasedOn ?? null,
    defaultInstrumentId: reed?.defaultInstrumentId ?? null,
    defaultMouthpieceId: reed?.defaultMouthpieceId ?? null,
    breakInCycleId: reed?.breakInCycleId ?? null,
    notes: reed?.notes ?? '',
  };
}
