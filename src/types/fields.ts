import { z } from 'zod';

const NAME_LIMIT = 40;
const LINE_LIMIT = 200;
const NOTE_LIMIT = 2000;
const MINUTES_LIMIT = 24 * 60;

/** SQLite corrupts NUL and lone surrogates. U+FFFD stands for text already lost in decoding. */
const INVALID_CHARACTER = /[\0\ud800-\udfff\ufffd]/u;

function characterCount(value: string): number {
  return [...value.normalize('NFC')].length;
}

function text(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => value.length <= limit || characterCount(value) <= limit, {
      error: ({ input }) =>
        `Use at most ${limit.toLocaleString('en')} characters; this has ${characterCount(String(input)).toLocaleString('en')}`,
    })
    .refine((value) => !INVALID_CHARACTER.test(value), 'Remove the unreadable character');
}

function blankAsNull(value: string | null | undefined): string | null {
  return value || null;
}

export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const id = text(LINE_LIMIT).min(1);
export const name = text(NAME_LIMIT).min(1, 'Enter a name');
export const label = text(NAME_LIMIT).min(1, 'Enter a label');
export const title = text(LINE_LIMIT).min(1, 'Enter a title');
export const note = text(NOTE_LIMIT).min(1, 'Enter a note');
export const optionalLine = text(LINE_LIMIT).nullish().transform(blankAsNull);
export const optionalNote = text(NOTE_LIMIT).nullish().transform(blankAsNull);

export const wholeNumber = z.int('Expected a whole number, 0 or more').min(0);
export const rating = z.int('A rating is a whole number from 1 to 10').min(1).max(10);

const MINUTES_HELP = `Enter whole minutes, from 1 to ${MINUTES_LIMIT}`;
export const minutes = z.int(MINUTES_HELP).min(1).max(MINUTES_LIMIT);

/** Minutes as they are typed: "40", "40 min", or nothing. */
export const typedMinutes = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^(\d+\s*(m|mins?|minutes?)?\.?)?$/i, MINUTES_HELP)
  .transform((value) => (value ? parseInt(value, 10) : null))
  .pipe(minutes.nullable());

export const plainDate = z.iso.date('Expected a date such as 2026-12-20');

/** Rewrites two common forms that zod rejects: a space as the separator, and an offset like +0100. */
function normalizeTimestamp(value: string): string {
  return value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** The output is UTC with milliseconds, so that timestamps sort lexicographically. */
export const timestamp = z
  .string()
  .overwrite(normalizeTimestamp)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Expected a time with its zone, such as 2026-12-20T18:00:00Z',
    }),
  )
  .transform((value) => new Date(value).toISOString());

export const bareFileName = text(LINE_LIMIT).regex(
  /^(?!\.\.?$)[^/\\]+$/,
  'Expected a file name without a folder',
);
