import { deleteCycle, markStepDone } from '../../src/operations/breakIn';
import {
  deleteGear,
  fillInGear,
  reactivateGear,
  retireGear,
  saveGear,
} from '../../src/operations/gear';
import { launch } from '../../src/operations/launch';
import { addNote, deleteNote, editNote } from '../../src/operations/notes';
import {
  deleteReed,
  makeDefault,
  reactivateReed,
  retireReed,
  saveReed,
} from '../../src/operations/reeds';
import {
  correctSession,
  deleteSession,
  endSession,
  leaveUnrated,
  rateSession,
} from '../../src/operations/sessions';
import {
  addToSet,
  createSet,
  deleteSet,
  moveInSet,
  removeFromSet,
  renameSet,
} from '../../src/operations/sets';
import { exportZip, record, restoreZip, saveCycleOf, start } from '../support/player';

const TEXTS = [
  'A',
  'a ',
  'B',
  'C',
  'V12 1',
  'V12 2',
  'Légère',
  'LE\u0301GE\u0300RE',
  `O'Neil "3½"`,
  '🎷',
  '',
  'x'.repeat(41),
];

/** Thrown when a move needs a record of which there is none. */
export class NothingToPick extends Error {}

/** Turns a list of random numbers into choices among the log's records. */
export function choicesFrom(log, numbers) {
  let used = 0;
  const below = (limit) => numbers[used++ % numbers.length] % limit;
  function one(items) {
    if (items.length === 0) throw new NothingToPick();
    return items[below(items.length)];
  }
  const id = (table) => one(log[table]).id;
  const maybe = (table) => one([null, ...log[table]])?.id ?? null;
  const kind = () => one(['instrument', 'mouthpiece']);
  return {
    below,
    one,
    id,
    maybe,
    kind,
    some: (table) => log[table].filter(() => below(2)).map((row) => row.id),
    text: () => one(TEXTS),
    rating: () => below(11) || null,
    minutes: () => one([null, null, 1, 40, 600]),
    running: () => one(log.sessions.filter(({ state }) => state === 'running')).id,
    gear: (chosen = kind()) => ({ kind: chosen, id: id(`${chosen}s`) }),
    rig: () => ({ instrumentId: maybe('instruments'), mouthpieceId: maybe('mouthpieces') }),
  };
}

const reedDraft = (pick) => ({
  label: pick.text(),
  instrumentType: pick.one(['clarinet', 'oboe']),
  breakInCycleId: pick.below(3) ? null : pick.maybe('breakInCycles'),
  defaultInstrumentId: pick.maybe('instruments'),
  defaultMouthpieceId: pick.maybe('mouthpieces'),
  notes: pick.text(),
});

const gearDraft = (pick) => ({
  name: pick.text(),
  type: pick.one(['clarinet', 'saxophone', 'oboe']),
  size: pick.one([null, 'alto']),
});

const verdict = (pick) => ({
  rating: pick.rating(),
  closingNote: pick.text(),
  newMinutes: pick.minutes(),
  breakInStepCompleted: pick.below(3) || null,
});

const startOn = (phone, pick, reedId) =>
  start(phone, reedId, { setId: pick.maybe('rotationSets'), ...pick.rig() });

/** The moves that build a log up. They are drawn more often, so that logs grow. */
export const BUILDING_MOVES = {
  addReed: (phone, pick) => saveReed(phone, reedDraft(pick)),
  addGear: (phone, pick) => saveGear(phone, pick.kind(), gearDraft(pick)),
  createSet: (phone, pick) => createSet(phone, pick.text(), pick.some('reeds')),
  end: (phone, pick) => endSession(phone, pick.running(), pick.text()),
  record: (phone, pick) => record(phone, pick.running()),
  async playSeveral(phone, pick) {
    const reedId = pick.id('reeds');
    for (let left = pick.below(4); left >= 0; left--) {
      const sessionId = await startOn(phone, pick, reedId);
      phone.wait(pick.one([0, 1500]));
      await endSession(phone, sessionId);
      await rateSession(phone, sessionId, verdict(pick));
    }
  },
};

export const MOVES = {
  ...BUILDING_MOVES,
  editReed: (phone, pick) => saveReed(phone, reedDraft(pick), pick.id('reeds')),
  makeDefault: (phone, pick) => makeDefault(phone, pick.id('reeds'), pick.gear()),
  retireReed: (phone, pick) => retireReed(phone, pick.id('reeds')),
  reactivateReed: (phone, pick) =>
    reactivateReed(phone, pick.id('reeds'), pick.one([undefined, pick.text()])),
  deleteReed: (phone, pick) => deleteReed(phone, pick.id('reeds')),

  renameSet: (phone, pick) => renameSet(phone, pick.id('rotationSets'), pick.text()),
  addToSet: (phone, pick) => addToSet(phone, pick.id('rotationSets'), [pick.id('reeds')]),
  removeFromSet: (phone, pick) => removeFromSet(phone, pick.id('rotationSets'), pick.id('reeds')),
  moveInSet: (phone, pick) =>
    moveInSet(phone, pick.id('rotationSets'), pick.id('reeds'), pick.below(4)),
  deleteSet: (phone, pick) => deleteSet(phone, pick.id('rotationSets')),

  editGear: (phone, pick, { kind, id } = pick.gear()) => saveGear(phone, kind, gearDraft(pick), id),
  retireGear: (phone, pick) => retireGear(phone, pick.gear()),
  reactivateGear: (phone, pick) => reactivateGear(phone, pick.gear()),
  fillInGear: (phone, pick) => fillInGear(phone, pick.gear(), pick.some('reeds')),
  deleteGear: (phone, pick) => deleteGear(phone, pick.gear()),

  addCycle: (phone, pick) => saveCycleOf(phone, pick.below(4)),
  editCycle: (phone, pick) => saveCycleOf(phone, pick.below(5), pick.id('breakInCycles')),
  markStepDone: (phone, pick) => markStepDone(phone, pick.id('reeds'), 1 + pick.below(2)),
  deleteCycle: (phone, pick) => deleteCycle(phone, pick.id('breakInCycles')),

  start: (phone, pick) => startOn(phone, pick, pick.id('reeds')),
  rate: (phone, pick) => rateSession(phone, pick.id('sessions'), verdict(pick)),
  leaveUnrated: (phone, pick) => leaveUnrated(phone, pick.id('sessions')),
  correct: (phone, pick) =>
    correctSession(phone, pick.id('sessions'), {
      reedId: pick.id('reeds'),
      ...pick.rig(),
      ...verdict(pick),
    }),
  deleteSession: (phone, pick) => deleteSession(phone, pick.id('sessions')),
  addNote: (phone, pick) => addNote(phone, pick.id('sessions'), pick.text()),
  editNote: (phone, pick) => editNote(phone, pick.id('sessionNotes'), pick.text()),
  deleteNote: (phone, pick) => deleteNote(phone, pick.id('sessionNotes')),

  changeClock: async (phone, pick) => phone.wait(pick.one([-7200, 0.4, 9.999, 86_400])),
  relaunch: launch,
  restoreOwnBackup: async (phone) => restoreZip(phone, await exportZip(phone)),
};
