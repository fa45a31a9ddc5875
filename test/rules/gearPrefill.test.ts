import { choicesFor, fits, kindsFor } from '../../src/helpers/gearFit';
import { prefillGear, withInstrumentPicked } from '../../src/helpers/gearPrefill';

const piece =
  (kind) =>
  (id, size, fields = {}) => ({
    kind,
    id,
    name: id,
    type: 'saxophone',
    size,
    retiredAt: null,
    lastPlayedAt: null,
    ...fields,
  });
const horn = piece('instrument');
const mouthpiece = piece('mouthpiece');

const DOUBLER = {
  instrument: [
    horn('alto', 'alto', { lastPlayedAt: '2', lastMouthpieceId: 'meyer' }),
    horn('tenor', 'tenor'),
  ],
  mouthpiece: [
    mouthpiece('meyer', 'alto', { lastPlayedAt: '1' }),
    mouthpiece('selmer', 'alto', { lastPlayedAt: '2' }),
    mouthpiece('link', 'tenor'),
  ],
};

function prefill({ reed, lastGear = {}, setInstrumentId = null, kit = DOUBLER, picks }) {
  const facts = { reed: { instrumentType: 'saxophone', ...reed }, lastGear, setInstrumentId, kit };
  const { rig, sources, undecided } = prefillGear(facts, picks);
  return ['instrument', 'mouthpiece'].map((kind) =>
    undecided.includes(kind) ? 'undecided' : `${rig[kind]?.id ?? 'none'} (${sources[kind]})`,
  );
}

test.each([
  [
    'the reed’s default comes first',
    {
      reed: { defaultInstrumentId: 'alto', defaultMouthpieceId: 'selmer' },
      lastGear: { instrument: 'tenor', mouthpiece: 'meyer' },
    },
    ['alto (default)', 'selmer (default)'],
  ],
  [
    'then what the reed was last played on',
    { lastGear: { instrument: 'alto', mouthpiece: 'selmer' }, setInstrumentId: 'tenor' },
    ['alto (reed)', 'selmer (reed)'],
  ],
  [
    'then the set’s instrument, and its mouthpiece',
    { setInstrumentId: 'alto' },
    ['alto (set)', 'meyer (instrument)'],
  ],
  [
    'a mouthpiece must fit the instrument',
    { reed: { defaultInstrumentId: 'tenor', defaultMouthpieceId: 'meyer' } },
    ['tenor (default)', 'link (only)'],
  ],
  ['alto or tenor is never guessed', {}, ['undecided', 'undecided']],
  [
    'nor is a lone alto mouthpiece, while the horn is open',
    { kit: { ...DOUBLER, mouthpiece: [mouthpiece('meyer', 'alto')] } },
    ['undecided', 'undecided'],
  ],
  [
    'among gear that all fits, the most recent is taken',
    {
      kit: {
        ...DOUBLER,
        instrument: [horn('spare', 'alto'), horn('main', 'alto', { lastPlayedAt: '1' })],
      },
    },
    ['main (recent)', 'selmer (recent)'],
  ],
  [
    'retired gear is passed over',
    {
      reed: { defaultInstrumentId: 'sold' },
      kit: {
        instrument: [horn('sold', null, { retiredAt: '1' }), horn('new', null)],
        mouthpiece: [],
      },
    },
    ['new (only)', 'none (null)'],
  ],
  [
    'a set’s instrument of another type is passed over',
    { reed: { instrumentType: 'clarinet' }, setInstrumentId: 'alto' },
    ['none (null)', 'none (null)'],
  ],
  [
    'a picked "None" stands',
    { setInstrumentId: 'alto', picks: { mouthpiece: null } },
    ['alto (set)', 'none (picked)'],
  ],
  [
    'an oboe is not given the English horn’s bocal',
    {
      reed: { instrumentType: 'oboe' },
      kit: {
        instrument: [horn('oboe', null, { type: 'oboe' })],
        mouthpiece: [mouthpiece('bocal', null, { type: 'oboe' })],
      },
    },
    ['oboe (only)', 'none (null)'],
  ],
])('%s', (_, facts, expected) => {
  expect(prefill(facts)).toEqual(expected);
});

test('a new instrument keeps a picked mouthpiece only if it fits', () => {
  const [alto, tenor] = DOUBLER.instrument;
  expect(withInstrumentPicked({ mouthpiece: 'link' }, tenor, DOUBLER).mouthpiece).toBe('link');
  expect(withInstrumentPicked({ mouthpiece: 'link' }, alto, DOUBLER)).toEqual({
    instrument: 'alto',
  });
});

test.each([
  ['clarinet', 'A', true],
  ['clarinet', 'C', true],
  ['clarinet', null, true],
  ['other', null, true],
  ['clarinet', 'E♭', false],
  ['saxophone', null, false],
])('%s in %s fits a B♭ clarinet: %s', (type, size, expected) => {
  expect(fits({ type, size }, { type: 'clarinet', size: 'B♭' })).toBe(expected);
});

test('a picker lists what fits, then the rest by last use', () => {
  const rig = { reedType: 'saxophone', instrument: horn('tenor', 'tenor'), mouthpiece: null };
  const all = [...DOUBLER.mouthpiece, mouthpiece('sold', 'tenor', { retiredAt: '1' })];
  expect(choicesFor(all, rig).map(({ id }) => id)).toEqual(['link', 'selmer', 'meyer']);
});

test.each([
  ['oboe', null, false],
  ['English horn', null, true],
  ["oboe d'amore", null, true],
  ['oboe', mouthpiece('bocal', null), true],
])('an oboe reed on an %s is asked for a bocal only where there is one', (size, bocal, isAsked) => {
  const kinds = kindsFor({ reedType: 'oboe', instrument: horn('horn', size), mouthpiece: bocal });
  expect(kinds.includes('mouthpiece')).toBe(isAsked);
});
