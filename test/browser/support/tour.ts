import { backupZip } from '../../../dev/logs/backupZip';

const long = (start, filler = ' Wide cane') => start.padEnd(39, filler) + 'W';
const LONG_NOTE = 'It speaks easily, '.repeat(100).padEnd(2000, 'o');

/** The most that a player can throw at the layout. */
function fillToTheBrim(given) {
  given.time = new Date('2026-12-01T09:00:00Z');
  const instrumentId = given.instrument(long('Horn', 'W'), 'clarinet', 'basset horn').id;
  const [usual, trial, sold] = ['Usual', 'Trial', 'Sold'].map((name) =>
    given.mouthpiece(long(name)),
  );
  sold.retiredAt = sold.createdAt;
  trial.notes = LONG_NOTE;
  const breakInCycleId = given.cycle(long('Cycle'), [
    { title: long('Step'), targetMinutes: 90, instruction: LONG_NOTE },
    { title: 'Rest' },
  ]);

  const star = given.reed(long('Star', 'W'), {
    notes: LONG_NOTE,
    brandCut: long('Brand'),
    strength: '3½',
    purchasedOn: '2026-11-30',
  });
  const others = Array.from({ length: 19 }, (_, index) => given.reed(long(`Two ${index}`)));
  given.reed(long('Fresh'), { status: 'breaking_in', breakInCycleId });
  given.set(long('Set'), [star, ...others]);
  given.set('Bare');
  given.session(others[0]);
  given.ratings(
    star,
    Array.from({ length: 197 }, (_, index) => 8 + (index % 3)),
    { instrumentId, mouthpieceId: usual.id },
  );
  const [, , latest] = given.ratings(star, [5, 4, 1], { instrumentId, mouthpieceId: trial.id });
  given.note(latest, LONG_NOTE);
  given.recording(latest);
}

// A stop is a name, the controls that lead to it from the stop before, and words found there.
// A control is a button's name, or a function for anything else.

const tab = (name) => (player) => player.tab(name);

const EMPTY = [
  ['home', [], 'No rotation sets yet'],
  ['new set', ['Create set', 'Save'], 'Enter a name'],
  ['setup', ['Back', 'Start session'], 'No reeds to play yet'],
  ['gear', ['Back', tab('Gear')], 'No gear yet'],
  ['gear form', ['Add instrument', 'Save'], 'Enter a name'],
  ['gear detail', [(player) => player.fill('Name', 'R13'), 'Save', /^R13/], 'No sessions yet'],
  ['settings', ['Back', tab('Settings')], 'About'],
  ['refused backup', [(player) => player.offerBackup([1, 2, 3])], 'OK'],
  ['cycles', ['OK', /^Break-in cycles/], 'No break-in cycles yet'],
  ['cycle editor', ['New cycle', 'Save'], 'Add at least one step'],
  ['reeds', ['Back', 'Back', tab('Reeds')], 'Add your first reed'],
  ['reed form', ['Add reed', 'Save'], 'Enter a label'],
  ['discard', [(player) => player.fill('Label', 'A'), 'Back'], 'Discard your changes?'],
  ['reed detail', ['Keep editing', 'Save'], 'No sessions yet'],
  ['filter', ['Back', (player) => player.choose('Retired')], 'No retired reeds'],
];

const restore = (player, given) => {
  fillToTheBrim(given);
  return player.restore(given);
};

const REEDS = [
  ['home', [restore], 'Dropping'],
  ['set', [/^Set .*20 reeds/], /played in this order/],
  ['member menu', [/^More options for Star/], 'Move down'],
  ['rename', ['Cancel', 'Rename set'], 'Rename set'],
  ['empty set', ['Cancel', 'Back', 'Bare, 0 reeds'], /suggests them in turn/],
  ['add to set', ['Add reeds'], 'Select all'],
  ['reeds', ['Back', 'Back', tab('Reeds')], 'Gear changed'],
  ['reed', [/^Star/], 'Show earlier sessions'],
  ['delete reed', [/^More options/, 'Delete'], 'Retire instead'],
  ['reed form', ['Cancel', 'Edit', /^Purchase date/], 'Edit reed'],
  ['session', ['Back', /rated 1$/], 'Length'],
  ['note', [/^More options for Closing/, 'Edit note'], 'Save'],
  ['edit session', ['Cancel', 'Edit'], 'Mouthpiece'],
  ['reed picker', [/^Reed:/], 'Choose a reed'],
];

const PLAYING = [
  ['setup', [restore, 'Start session'], 'Make default'],
  ['gear picker', [/^Mouthpiece:/], 'Add mouthpiece'],
  ['new gear', ['Add mouthpiece'], 'New mouthpiece'],
  ['break-in', ['Cancel', 'Back', tab('Reeds'), /^Fresh/], 'Mark step done'],
  [
    'live',
    [
      'Play this reed',
      'Start',
      'Add note',
      (player) => player.fill('Note', LONG_NOTE),
      'Add note',
      'Record',
    ],
    'Stop recording',
  ],
  [
    'running bar',
    ['Stop recording', (player) => player.wait(16 * 3600), 'Minimise', 'Back'],
    /^Playing Fresh/,
  ],
  ['long timer', [/^Playing Fresh/], 'End'],
  ['rate', ['End'], 'How long did you play?'],
];

const GEAR_AND_SETTINGS = [
  ['gear', [restore, tab('Gear')], 'Retired gear'],
  ['retired gear', [/^Retired gear/], /^Sold/],
  ['gear detail', ['Back', /^Trial/], 'Played with'],
  ['comparison', [/lower than Usual/], 'Reed by reed'],
  ['no comparison', ['Back', /^Compare with Sold/], /^Reactivate Sold/],
  ['fill in', ['Back', 'Fill in past sessions'], '1 session'],
  ['cycles', ['Back', 'Back', tab('Settings'), /^Break-in cycles/], /2 steps/],
  ['cycle editor', [/^Cycle/], 'Add step'],
  ['step', [/^2\. Rest/], 'Step 2'],
  [
    'restore',
    ['Cancel', 'Back', 'Back', (player, given) => player.offerBackup(backupZip(given.log))],
    'Replace all data',
  ],
];

export const TOURS = { empty: EMPTY, reeds: REEDS, playing: PLAYING, gear: GEAR_AND_SETTINGS };
