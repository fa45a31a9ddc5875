import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/dialogs/FormSheet';
import { deletion } from '../../components/dialogs/MenuButton';
import { useDialog, type Close } from '../../components/dialogs/useDialog';
import { FormText } from '../../components/forms/TextField';
import { useDraft } from '../../components/forms/useDraft';
import { Row } from '../../components/Row';
import { FieldError } from '../../components/Section';
import { SortableList } from '../../components/SortableList';
import { Caption } from '../../components/Text';
import { idsOf, moved } from '../../helpers/collections';
import { describeTarget } from '../../helpers/wording/reed';
import { useServices } from '../../providers/services';
import { layout } from '../../theme';
import { stepDraft, type StepDraft } from '../../types/drafts';
import { typedMinutes } from '../../types/fields';

const stepForm = stepDraft.extend({ targetMinutes: typedMinutes });

interface Props {
  steps: StepDraft[];
  error?: string;
  onChange: (steps: StepDraft[]) => void;
  /** Drawn above the steps, and scrolls with them. */
  children: ReactNode;
}

export function StepList({ steps, error, onChange, children }: Props): ReactNode {
  const { newId } = useServices();
  const openDialog = useDialog();

  async function edit(step: StepDraft, index: number): Promise<void> {
    const edited = await openDialog<StepDraft>((close) => (
      <StepSheet step={step} number={index + 1} close={close} />
    ));
    if (edited) onChange([...steps.slice(0, index), edited, ...steps.slice(index + 1)]);
  }

  return (
    <SortableList
      header={
        <>
          {children}
          <Caption role="heading" variant="label">
            Steps
          </Caption>
        </>
      }
      entries={steps.map((step, index) => ({
        id: step.id,
        name: step.title,
        removal: deletion('Delete step', () => onChange(steps.filter((other) => other !== step))),
        content: (
          <Row
            title={`${index + 1}. ${step.title}`}
            subtitle={describeTarget(step)}
            onPress={() => edit(step, index)}
          />
        ),
      }))}
      onMove={(id, to) => onChange(moved(steps, idsOf(steps).indexOf(id), to))}
      footer={
        <View style={layout.stack}>
          <Button
            variant="tonal"
            icon="plus"
            label="Add step"
            onPress={() => edit({ id: newId(), title: '' }, steps.length)}
          />
          <FieldError message={error} />
        </View>
      }
    />
  );
}

function StepSheet({
  step,
  number,
  close,
}: {
  step: StepDraft;
  number: number;
  close: Close<StepDraft>;
}): ReactNode {
  const { form, submit, isDirty } = useDraft(stepForm, {
    ...step,
    targetMinutes: String(step.targetMinutes ?? ''),
    instruction: step.instruction ?? '',
  });
  return (
    <FormSheet
      title={`Step ${number}`}
      saveLabel="Done"
      isDirty={isDirty}
      onCancel={close}
      onSave={() => submit(close)}
    >
      <FormText
        control={form.control}
        name="title"
        label="Title"
        placeholder="e.g. Low register, softly"
        autoFocus
      />
      <FormText
        control={form.control}
        name="targetMinutes"
        label="Target minutes"
        placeholder="Optional"
        inputMode="numeric"
      />
      <FormText control={form.control} name="instruction" label="Instruction" multiline />
    </FormSheet>
  );
}
