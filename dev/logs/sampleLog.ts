import { set as setTime } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { Log } from '../../src/types/records';
import { LogBuilder } from './LogBuilder';
import { SimulatedRotation } from './SimulatedRotation';

const DAYS = 110;
const TRIAL_DAYS = 21;
const OLD_MOUTHPIECE_UNTIL = 88;

/** By days ago: a good reed that seems to drop once the mouthpiece on trial arrives. */
const SUSPECT_RATINGS = new Map([
  [50, 8],
  [45, 8],
  [40, 9],
  [35, 8],
  [30, 8],
  [25, 8],
  [15, 6],
  [9, 5],
  [3, 6],
]);

/** A few months of a clarinettist who doubles on alto saxophone, up to `now`. */
export function sampleLog(now: Date): Log {
  const builder = new LogBuilder(subDays(now, DAYS + 1), 7);
  const bFlat = builder.instrument('Buffet R13', 'clarinet', 'B♭');
  const inA = builder.instrument('Buffet RC', 'clarinet', 'A');
  const alto = builder.instrument('YAS-62', 'saxophone', 'alto');
  const usual = builder.mouthpiece('M30', 'clarinet', 'B♭');
  const onTrial = builder.mouthpiece('BD5', 'clarinet', 'B♭');
  const old = builder.mouthpiece('B45', 'clarinet', 'B♭');
  const meyer = builder.mouthpiece('Meyer 5M', 'saxophone', 'alto');
  onTrial.notes = 'On trial from the shop. Darker, with more resistance.';
  old.retiredAt = subDays(now, OLD_MOUTHPIECE_UNTIL - 1).toISOString();

  const orchestra = new SimulatedRotation(builder, {
    name: 'Orchestra',
    prefix: 'V12',
    size: 4,
    lifespan: 15,
    fields: {
      brandCut: 'Vandoren V12',
      strength: '3½',
      defaultInstrumentId: bFlat.id,
      defaultMouthpieceId: usual.id,
    },
  });
  const bigBand = new SimulatedRotation(builder, {
    name: 'Big band',
    prefix: 'Java',
    size: 3,
    lifespan: 20,
    fields: { instrumentType: 'saxophone', brandCut: 'Vandoren Java', strength: '2½' },
  });
  const suspect = orchestra.newReed({ notes: 'The best of its box.' });

  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    const evening = { hours: 17, minutes: Math.floor(builder.random() * 60) };
    builder.time = daysAgo === 0 ? subHours(now, 2) : setTime(subDays(now, daysAgo), evening);
    const rating = SUSPECT_RATINGS.get(daysAgo);
    const isTrying = daysAgo < TRIAL_DAYS && daysAgo % 3 === 0;
    const settled = daysAgo > OLD_MOUTHPIECE_UNTIL ? old : usual;
    const gear = {
      instrumentId: (daysAgo % 7 === 1 ? inA : bFlat).id,
      mouthpieceId: (isTrying ? onTrial : settled).id,
    };

    if (rating)
      builder.session(suspect, { ...gear, rating, setId: orchestra.setId, durationSec: 2700 });
    else if (daysAgo % 7 !== 6) orchestra.play(gear, isTrying ? 0.7 : 0);
    if (daysAgo % 4 === 2) bigBand.play({ instrumentId: alto.id, mouthpieceId: meyer.id });
  }

  const breakInCycleId = builder.cycle('Four days', [
    { title: 'Soak and dry', instruction: 'Two minutes in water, then dry it flat side up.' },
    {
      title: 'Low register, softly',
      targetMinutes: 5,
      instruction: 'Long tones, no louder than mezzo-forte.',
    },
    { title: 'Full range', targetMinutes: 10 },
    { title: 'Articulation', targetMinutes: 15 },
  ]);
  orchestra.newReed({ status: 'breaking_in', breakInCycleId, breakInStepIndex: 1 });
  orchestra.finish(suspect);
  bigBand.finish();
  return builder.log;
}
