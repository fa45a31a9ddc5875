import { useState } from 'react';
import { isFieldError } from '../../helpers/errors';

interface FieldError {
  error: string | undefined;
  /** Runs the work, and keeps a refusal of the field's text to show under it. */
  attempt: (work: () => Promise<unknown>) => Promise<void>;
  clearError: () => void;
}

/** Error handling for a lone field that is not part of a form. */
export function useFieldError(): FieldError {
  const [error, setError] = useState<string>();

  async function attempt(work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (failure) {
      if (!isFieldError(failure)) throw failure;
      setError(failure.message);
    }
  }

  return { error, attempt, clearError: () => setError(undefined) };
}
