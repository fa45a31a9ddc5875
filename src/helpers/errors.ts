import type { z } from 'zod';

/** A rule said no. The message is written for the player, and belongs under `field` if given. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export class MissingRecord extends Refusal {}

export function isFieldError(error: unknown): error is Refusal & { field: string } {
  return error instanceof Refusal && Boolean(error.field);
}

export function explain(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}

export function found<Row>(row: Row | null | undefined, noun: string): Row {
  if (!row) throw new MissingRecord(`This ${noun} has been deleted`);
  return row;
}

export function checked<Schema extends z.ZodType>(
  schema: Schema,
  draft: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(draft);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue?.message ?? result.error.message, issue?.path.join('.'));
}

/** For tidying up, whose failure must not undo or hide the outcome of the real work. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
