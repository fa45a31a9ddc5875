import { expect, test } from './support/player';

test('one mouthpiece on B♭ and A clarinets has one total, and each clarinet its own', async ({
  player,
  given,
}) => {
  const reed = given.reed('A');
  const mouthpieceId = given.mouthpiece('M30', 'clarinet', 'B♭').id;
  given.ratings(reed, [8, 8, null, 8], {
    mouthpieceId,
    instrumentId: given.instrument('R13', 'clarinet', 'B♭').id,
  });
  given.ratings(reed, [6, 6], {
    mouthpieceId,
    instrumentId: given.instrument('RC', 'clarinet', 'A').id,
  });
  await player.restore(given);
  await player.tab('Gear');
  await player.seesControl('R13, B♭ clarinet · played 5 days ago, 2 h');
  await player.seesControl('RC, A clarinet · played 5 days ago, 1 h');
  await player.tap('M30, B♭/A clarinet · played 5 days ago, 3 h');
  await player.seesFigure('Sessions: 6');
  await player.seesFigure('Average of 5: 7.2');
  await player.tap('RC, 2 sessions, 1 h');
  await player.seesFigure('Average of 2: 6.0');
});

test('a doubler picks gear once for each set, and never gets the alto’s for the tenor', async ({
  player,
  given,
}) => {
  const horns = { alto: ['YAS-62', 'Meyer'], tenor: ['Mark VI', 'Link'] };
  for (const [size, [instrument, mouthpiece]] of Object.entries(horns)) {
    given.instrument(instrument, 'saxophone', size);
    given.mouthpiece(mouthpiece, 'saxophone', size);
    given.set(
      size,
      [1, 2, 3].map((number) => given.reed(`${size} ${number}`, { instrumentType: 'saxophone' })),
    );
  }
  await player.restore(given);

  for (const [size, [instrument, mouthpiece]] of Object.entries(horns)) {
    await player.tap(`Play ${size} 1`);
    await player.seesControl(/^Instrument: None/);
    await player.seesControl(/^Mouthpiece: None/);
    await player.pick('Instrument', instrument);
    await player.seesControl(new RegExp(`^Mouthpiece: ${mouthpiece}`));
    await player.tap('Start');
    await player.finish(8);
  }
  for (const number of [2, 3]) {
    for (const [size, gear] of Object.entries(horns)) {
      await player.tap(`Play ${size} ${number}`);
      await player.seesControl(`${gear.join(' · ')}, Edit`);
      await player.finish(8);
    }
  }
});

test('a drop on a new mouthpiece is unclear, until one check shows that it is the gear', async ({
  player,
  given,
}) => {
  const reed = given.reed('A');
  given.set('Orchestra', [reed, given.reed('B')]);
  given.ratings(reed, [8, 8, 8, 8, 8, 8], { mouthpieceId: given.mouthpiece('M30').id });
  given.ratings(reed, [5, 5, 5], { mouthpieceId: given.mouthpiece('BD5').id });
  await player.restore(given);
  await player.tap(/^A, next.*Dropping, Gear changed$/);
  await player.sees('3 of the last 3 ratings were on BD5. Play it once on M30 to find out.');
  await player.choose('BD5');
  await player.seesControl(/^Chart of 3 ratings.*: 5, 5, 5$/, 'img');

  await player.tap('Play on M30');
  await player.sees('A averages 8.0 from 6 ratings on it.');
  await player.tap('Start');
  await player.finish(8);
  await player.tap(/^A, next, average 7.1/);
  await player.sees('Dropping');
  await player.sees('It still plays as before on M30, so it is likely the mouthpiece.');
});

test('a reed remembers its last gear, which is added on the spot and corrected midway', async ({
  player,
  given,
}) => {
  given.set('Orchestra', [given.reed('A')]);
  given.mouthpiece('M30');
  given.mouthpiece('Meyer', 'saxophone');
  await player.restore(given);
  await player.tap('Start session');
  await player.taps(/^Mouthpiece: M30/, 'Add mouthpiece');
  await player.fill('Name', 'BD5');
  await player.taps('Save', 'Start', 'BD5, Edit');
  await player.pick('Mouthpiece', 'Meyer');
  await player.sees(/May not fit this clarinet reed/);
  await player.wait(60);
  await player.taps('Save', 'End');
  await player.choose('7');
  await player.tap(/Meyer, Edit$/);
  await player.pick('Mouthpiece', 'BD5');
  await player.tap('Save');
  await expect(player.control('7', 'radio')).toBeChecked();
  await player.taps('Save', 'Start session');

  await player.seesControl('Mouthpiece: BD5, Clarinet · Last used with this reed');
  await player.tap('Make default mouthpiece');
  await player.seesControl('Mouthpiece: BD5, Clarinet · Reed’s default');
});

test('a pick, "None" included, carries over to another reed of the same type only', async ({
  player,
  given,
}) => {
  given.mouthpiece('M30');
  given.mouthpiece('Meyer', 'saxophone');
  given.set('All', [
    given.reed('A'),
    given.reed('B'),
    given.reed('Sax', { instrumentType: 'saxophone' }),
  ]);
  await player.restore(given);
  await player.tap('Start session');
  await player.pick('Mouthpiece', 'None');
  await player.pick('Reed', 'B');
  await player.seesControl(/^Reed: B/);
  await player.seesControl('Mouthpiece: None, Chosen for this session');
  await player.pick('Reed', 'Sax');
  await player.seesControl(/^Mouthpiece: Meyer/);
});

test('a mouthpiece entered late is filled in on twenty sessions', async ({ player, given }) => {
  for (const label of ['A', 'B']) given.ratings(given.reed(label), Array(10).fill(7));
  given.session(given.reed('Sax', { instrumentType: 'saxophone' }));
  await player.restore(given);
  await player.tab('Gear');
  await player.tap('Add mouthpiece');
  await player.fill('Name', 'M30');
  await player.choose('Clarinet');
  await player.taps('Save', /^M30/, 'Fill in past sessions');
  await player.tick('A, 10 sessions');
  await player.seesControl('Fill in 10 sessions');
  await player.taps('Select all', 'Fill in 20 sessions');
  await player.seesFigure('Sessions: 20');
  await player.seesNo('Fill in past sessions');
});

test('a used mouthpiece is renamed, retired and deleted, and its sessions stay', async ({
  player,
  given,
}) => {
  const reed = given.reed('A');
  given.ratings(reed, [8], { mouthpieceId: given.mouthpiece('M30').id });
  given.ratings(reed, [5], { mouthpieceId: given.mouthpiece('Trial').id });
  await player.restore(given);
  await player.open('Gear', 'Trial');
  await player.tap('Edit');
  await player.fill('Name', 'BD5');
  await player.tap('Save');
  await player.menu('Retire');
  await player.taps('Back', 'Retired gear, 1 mouthpiece', /^BD5/);
  await player.seesControl('3.0 lower than M30, 1 reed rated on both · higher on 0');
  await player.seesControl(/BD5, rated 5$/);

  await player.menu('Delete');
  await player.sees(/^1 session will show “Unknown”/);
  await player.tap('Delete');
  await player.sees('No retired gear');
  await player.tap('Back');
  await player.open('Reeds', 'A');
  await player.tap(/rated 5$/);
  await player.seesFigure('Rating: 5');
  await expect(player.text('Unknown')).toHaveCount(2);
});

test('an oboist finishes a session without meeting the word "mouthpiece"', async ({
  player,
  page,
}) => {
  await page.evaluate(() => {
    new MutationObserver(() => {
      window.metTheWord ||= /mouthpiece|bocal/i.test(document.getElementById('root').innerHTML);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await player.tab('Gear');
  await player.tap('Add instrument');
  await player.fill('Name', 'Lorée');
  await player.choose('Oboe');
  await player.tap('Save');
  await player.tab('Rotations');
  await player.taps('Start session', 'Add reed');
  await player.fill('Label', 'Red');
  await player.tap('Save');
  await player.seesControl(/^Instrument: Lorée/);
  await player.tap('Start');
  await player.finish(8);
  await player.open('Reeds', 'Red');
  await player.taps(/rated 8$/, 'Instrument: Lorée');
  await player.seesFigure('Sessions: 1');
  expect(await page.evaluate(() => window.metTheWord)).toBe(false);
});

test('a bassoonist is told what to play, and then compares two bocals', async ({
  player,
  given,
}) => {
  const reed = given.reed('Rohr', { instrumentType: 'bassoon' });
  given.ratings(reed, [7, 8], { mouthpieceId: given.mouthpiece('Fox', 'bassoon').id });
  given.mouthpiece('Heckel', 'bassoon');
  await player.restore(given);
  await player.tab('Gear');
  await player.seesControl('Bocals', 'heading');
  await player.taps(/^Heckel/, /^Compare with Fox/);
  await player.sees('Play Rohr on Heckel and rate it to get an answer.');
  await player.tap('Play on Heckel');
  await player.seesControl(/^Bocal: Heckel/);
  await player.tap('Start');
  await player.finish(9);

  await player.open('Gear', 'Heckel');
  await player.tap(/^1.5 higher than Fox/);
  await player.seesFigure('Difference: +1.5');
  await player.seesFigure('Reeds higher on Heckel: 1 of 1');
  await player.sees(/^This rests on only 1 reed\./);
  await player.tap('Rohr, +1.5, 9.0 on Heckel from 1 rating, 7.5 on Fox from 2 ratings');
  await player.seesControl('By bocal', 'heading');
});

test('5,000 sessions on one instrument are added up whole, and listed in pages', async ({
  player,
  given,
}) => {
  given.time = new Date('2026-01-01T00:00:00Z');
  given.ratings(given.reed('A'), Array(5000).fill(7), { instrumentId: given.instrument('R13').id });
  await player.restore(given);
  await player.open('Gear', 'R13');
  await player.seesFigure('Sessions: 5,000');
  await player.seesFigure('Played: 2,500 h');
  await expect(player.control(/rated 7$/)).toHaveCount(8);
  await player.tap('Show earlier sessions');
  await expect(player.control(/rated 7$/)).toHaveCount(32);
});

test('a history keeps its loaded pages after a session is edited', async ({ player, given }) => {
  given.ratings(given.reed('A'), Array(40).fill(7), { instrumentId: given.instrument('R13').id });
  await player.restore(given);
  await player.open('Gear', 'R13');
  await player.tap('Show earlier sessions');
  await expect(player.control(/rated 7$/)).toHaveCount(32);

  await player
    .control(/rated 7$/)
    .last()
    .click();
  await player.taps('Edit', 'Clear rating', 'Save');
  await player.seesFigure('Rating: none yet');
  await player.tap('Back');
  await expect(player.control(/rated 7$/)).toHaveCount(31);
});

test('correcting the instrument replaces a mouthpiece that no longer fits', async ({
  player,
  given,
}) => {
  given.instrument('Mark VI', 'saxophone', 'tenor');
  given.mouthpiece('Link', 'saxophone', 'tenor');
  given.ratings(given.reed('A', { instrumentType: 'saxophone' }), [8], {
    instrumentId: given.instrument('YAS-62', 'saxophone', 'alto').id,
    mouthpieceId: given.mouthpiece('Meyer', 'saxophone', 'alto').id,
  });
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.taps(/rated 8$/, 'Edit');
  await player.pick('Instrument', 'Mark VI');
  await player.tap('Save');
  await player.seesControl('Mouthpiece: Link');
});

test('correcting the instrument leaves an unknown mouthpiece unknown', async ({
  player,
  given,
}) => {
  given.instrument('R13');
  given.mouthpiece('M30');
  given.ratings(given.reed('A'), [8]);
  await player.restore(given);
  await player.open('Reeds', 'A');
  await player.taps(/rated 8$/, 'Edit');
  await player.pick('Instrument', 'R13');
  await player.tap('Save');
  await player.seesFigure('Rating: 8');
  await player.tap('Back');
  await player.seesControl(/R13 · Unknown mouthpiece, rated 8$/);
});

test.describe('with ten reeds rated on two mouthpieces', () => {
  test.beforeEach(async ({ player, given }) => {
    const mouthpieces = [given.mouthpiece('M30'), given.mouthpiece('BD5')];
    for (let number = 1; number <= 10; number++) {
      const reed = given.reed(`V12 ${number}`);
      for (const { id } of mouthpieces) given.ratings(reed, [8], { mouthpieceId: id });
    }
    await player.restore(given);
    await player.open('Gear', 'M30');
  });

  test('Gear Detail loads the remaining reeds on request', async ({ player }) => {
    await expect(player.control(/^V12/)).toHaveCount(6);
    await player.tap('Show more reeds');
    await expect(player.control(/^V12/)).toHaveCount(10);
  });

  test('the comparison loads the remaining reeds on request', async ({ player }) => {
    await player.tap(/^Level with BD5, 10 reeds/);
    await expect(player.control(/^V12/)).toHaveCount(8);
    await player.tap('Show more reeds');
    await expect(player.control(/^V12/)).toHaveCount(10);
  });
});
