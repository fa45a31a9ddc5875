import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURES = join(__dirname, '../fixtures');

export const fixture = (name) => new Uint8Array(readFileSync(join(FIXTURES, name)));

export const jsonFixture = (name) => JSON.parse(readFileSync(join(FIXTURES, name), 'utf8'));

export const ACCEPTED_BACKUPS = readdirSync(join(FIXTURES, 'backups/accepted'));

export const INVALID = 'This file is not a valid backup';

const REFUSALS = {
  'cut-short.zip': [INVALID, 'cut short'],
  'empty-file.zip': [INVALID, 'not a zip file'],
  'file-name-with-a-path.zip': [INVALID, 'a file name without a folder'],
  'newer-version.zip': ['This backup is from a newer version of Canebook', 'Update the app'],
  'no-data-json.zip': [INVALID, 'no data.json'],
  'rating-of-eleven.zip': [INVALID, 'from 1 to 10'],
  'session-of-a-missing-reed.zip': [INVALID, 'missing from reeds'],
};

/** Each refused file, with the headline and the cause that it must be given. */
export const REFUSED_BACKUPS = readdirSync(join(FIXTURES, 'backups/refused')).map((name) => [
  name,
  ...REFUSALS[name],
]);
