import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isFieldError } from '../../helpers/errors';

/** Options for `setValue`, so that a choice made by tapping counts as a change, as typing does. */
export const EDITED = { shouldDirty: true };

interface Draft<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  isDirty: boolean;
  /** Checks the form, then saves. A refusal that names a field appears under that field. */
  submit: (save: (values: Output) => unknown) => Promise<void>;
}

export function useDraft<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): Draft<Input, Output> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSaving = useRef(false);

  async function submit(save: (values: Output) => unknown): Promise<void> {
    // A form can have two submit buttons, and `Touchable` guards each one separately.
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await form.handleSubmit((values) => save(values))();
    } catch (error) {
      if (!isFieldError(error)) throw error;
      form.setError(error.field as Path<Input>, { message: error.message }, { shouldFocus: true });
    } finally {
      isSaving.current = false;
    }
  }

  return { form, submit, isDirty: form.formState.isDirty };
}
