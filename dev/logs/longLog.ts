import type { InstrumentType } from '../../src/types/instruments';
import type { Log } from '../../src/types/records';
import { LogBuilder } from './LogBuilder';
import { SimulatedRotation } from './SimulatedRotation';

const TEN_YEARS_MS = 3652 * 86_400_000;
const SESSIONS_IN_TEN_YEARS = 10_000;
const SESSIONS_PER_RECORDING = 100;

/** A doubler's log of any length: always twelve reeds in play, each lasting about ten sessions. */
export function longLog(sessions: number, seed: number, now: Date): Log {
  const interval = TEN_YEARS_MS / Math.max(sessions, SESSIONS_IN_TEN_YEARS);
  const timeOf = (index: number): Date =>
    new Date(now.getTime() - (sessions + 2 - index) * interval);
  const builder = new LogBuilder(timeOf(-1), seed);

  const rotation = (
    name: string,
    prefix: string,
    instrumentType: InstrumentType,
  ): SimulatedRotation =>
    new SimulatedRotation(builder, {
      name,
      prefix,
      size: 4,
      lifespan: 10,
      fields: { instrumentType },
    });
  const orchestra = rotation('Orchestra', 'C', 'clarinet');
  const bigBand = rotation('Big band', 'S', 'saxophone');
  const quintet = rotation('Quintet', 'O', 'oboe');

  const clarinets = ['R13', 'RC'].map((name) => builder.instrument(name).id);
  const clarinetPieces = ['M30', 'BD5'].map((name) => builder.mouthpiece(name).id);
  const alto = builder.instrument('YAS-62', 'saxophone').id;
  const altoPieces = ['Meyer', 'S80'].map((name) => builder.mouthpiece(name, 'saxophone').id);
  const oboe = builder.instrument('Lorée', 'oboe').id;
  const mostlyFirst = (ids: string[]): string | undefined => ids[builder.random() < 0.75 ? 0 : 1];

  for (let index = 0; index < sessions; index++) {
    builder.time = timeOf(index);
    const draw = builder.random();
    const session =
      draw < 0.6
        ? orchestra.play({
            instrumentId: mostlyFirst(clarinets),
            mouthpieceId: mostlyFirst(clarinetPieces),
          })
        : draw < 0.85
          ? bigBand.play({ instrumentId: alto, mouthpieceId: mostlyFirst(altoPieces) })
          : quintet.play({ instrumentId: oboe });
    if (index % SESSIONS_PER_RECORDING === 0) builder.recording(session);
  }
  for (const set of [orchestra, bigBand, quintet]) set.finish();
  return builder.log;
}
