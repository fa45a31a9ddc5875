import { ACCEPTED_BACKUPS, fixture, jsonFixture, REFUSED_BACKUPS } from '../support/fixtures';
import { expect, test } from './support/player';

const CLEAN = fixture('backups/accepted/clean.zip');

test('a doubler’s log restores, after showing its counts beside the phone’s', async ({
  player,
  page,
}) => {
  await player.restore(CLEAN);
  await player.offerBackup(fixture('backups/doubler.zip'));
  await player.sees('The backup is from 20 Dec 2026, 18:00.');
  await expect(page.getByRole('group')).toHaveText([
    /backup39 reeds300 sessions/,
    /phone21 reeds12 sessions/,
  ]);
  await player.tap('Replace all data');
  await player.tab('Rotations');
  for (const label of Object.values(jsonFixture('backups/doubler.expected.json').next)) {
    await player.sees(`Next: ${label}`);
  }
  await player.open('Gear', 'BD5');
  await player.seesControl('2.2 lower than M30, 14 reeds rated on both · higher on 0');
});

for (const name of ACCEPTED_BACKUPS) {
  test(`${name} restores`, async ({ player }) => {
    await player.restore(fixture(`backups/accepted/${name}`));
    await player.open('Reeds', 'V12 1');
    await player.sees(name.includes('missing') ? 'Audio unavailable' : 'Recording · 0:02');
  });
}

test('each bad file is refused with its cause, and the log stays as it was', async ({ player }) => {
  await player.restore(fixture('backups/doubler.zip'));
  const before = await player.export();
  for (const [name, headline, cause] of REFUSED_BACKUPS) {
    await player.offerBackup(fixture(`backups/refused/${name}`));
    await player.sees(headline);
    await player.sees(new RegExp(cause));
    await player.tap('OK');
  }
  const { log, audio } = await player.export();
  expect({ log, audio }).toEqual({ log: before.log, audio: before.audio });
});

test('there is no restore during a session, and no export or playback during a recording', async ({
  player,
}) => {
  await player.restore(CLEAN);
  await player.tap('Start session');
  await player.seesControl(/^Instrument:/);
  await player.taps('Start', 'Record');
  await player.seesControl('Stop recording');
  await player.tap('Minimise');
  await player.open('Settings', 'Export backup');
  await player.sees('Stop the recording first');
  await player.tap(/^Restore backup/);
  await player.sees('End the session first');
  await player.open('Reeds', 'V12 1');
  await expect(player.control(/^Play Recording/)).toBeDisabled();
});
