import { useState, type ReactNode } from 'react';
import { TextField } from '../forms/TextField';
import { useFieldError } from '../forms/useFieldError';
import { Text } from '../Text';
import { FormSheet } from './FormSheet';
import { useDialog, type Close } from './useDialog';

interface Prompt {
  title: string;
  message?: string;
  label: string;
  initial?: string;
  multiline?: boolean;
  /** The sheet stays open, with the reason under the field, until this succeeds. */
  save: (text: string) => Promise<unknown>;
}

/** Asks for one piece of text. */
export function usePrompt(): (prompt: Prompt) => Promise<void> {
  const openDialog = useDialog();
  return (prompt) => openDialog((close) => <PromptSheet {...prompt} close={close} />);
}

function PromptSheet({
  title,
  message,
  label,
  initial = '',
  multiline,
  save,
  close,
}: Prompt & { close: Close }): ReactNode {
  const [text, setText] = useState(initial);
  const { error, attempt, clearError } = useFieldError();
  return (
    <FormSheet
      title={title}
      isDirty={text !== initial}
      onCancel={close}
      onSave={() => attempt(() => save(text).then(() => close()))}
    >
      {message && <Text>{message}</Text>}
      <TextField
        autoFocus
        label={label}
        multiline={multiline}
        value={text}
        error={error}
        onChange={clearError}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
