import { endingAt } from '../../src/helpers/sessionTimes';
import type { InstrumentType } from '../../src/types/instruments';
import {
  LOG_TABLES,
  type BreakInStep,
  type Log,
  type Records,
  type Reed,
  type Session,
} from '../../src/types/records';
import { seededRandom } from './random';

const HOUR_MS = 3_600_000;

/** Writes a log record by record, for the sample, the benchmark and the tests. */
export class LogBuilder {
  readonly log = Object.fromEntries(LOG_TABLES.map((table) => [table, [] as unknown[]])) as Log;
  readonly random: () => number;

  /** `time` is when the next record happens. Each session moves it on by an hour. */
  constructor(
    public time: Date,
    seed = 1,
  ) {
    this.random = seededRandom(seed);
  }

  instrument(
    name: string,
    type: InstrumentType = 'clarinet',
    size: string | null = null,
  ): Records['instruments'] {
    return this.add('instruments', { ...this.gear(name, size), type });
  }

  mouthpiece(
    name: string,
    instrumentType: InstrumentType = 'clarinet',
    size: string | null = null,
  ): Records['mouthpieces'] {
    return this.add('mouthpieces', { ...this.gear(name, size), instrumentType });
  }

  reed(label: string, fields: Partial<Reed> = {}): Reed {
    return this.add('reeds', {
      id: this.id(),
      label,
      instrumentType: 'clarinet',
      brandCut: null,
      strength: null,
      purchasedOn: null,
      defaultInstrumentId: null,
      defaultMouthpieceId: null,
      status: 'active',
      breakInCycleId: null,
      breakInStepIndex: 0,
      retiredAt: null,
      notes: null,
      createdAt: this.stamp(),
      ...fields,
    });
  }

  retire(reed: Reed): void {
    Object.assign(reed, { status: 'retired', retiredAt: this.stamp() });
  }

  set(name: string, reeds: readonly Reed[] = []): string {
    const { id } = this.add('rotationSets', { id: this.id(), name, createdAt: this.stamp() });
    this.time = new Date(this.time.getTime() + 1000);
    this.fill(id, reeds);
    return id;
  }

  fill(setId: string, reeds: readonly Reed[]): void {
    reeds.forEach(({ id }, position) =>
      this.add('rotationMembers', { setId, reedId: id, position }),
    );
  }

  cycle(name: string, steps: (Pick<BreakInStep, 'title'> & Partial<BreakInStep>)[]): string {
    const { id: cycleId } = this.add('breakInCycles', { id: this.id(), name });
    steps.forEach((step, position) =>
      this.add('breakInSteps', {
        id: this.id(),
        cycleId,
        position,
        targetMinutes: null,
        instruction: null,
        ...step,
      }),
    );
    return cycleId;
  }

  session(reed: Reed, fields: Partial<Session> = {}): Session {
    const startedAt = this.stamp();
    const end = new Date(this.time.getTime() + (fields.durationSec ?? 1800) * 1000);
    this.time = new Date(this.time.getTime() + HOUR_MS);
    return this.add('sessions', {
      id: this.id(),
      reedId: reed.id,
      setId: null,
      suggestedReedId: null,
      instrumentId: null,
      mouthpieceId: null,
      startedAt,
      ...endingAt(startedAt, end),
      rating: null,
      state: 'ended',
      breakInStepCompleted: null,
      ...fields,
    });
  }

  /** One session for each rating, oldest first. */
  ratings(
    reed: Reed,
    ratings: readonly (number | null)[],
    fields: Partial<Session> = {},
  ): Session[] {
    return ratings.map((rating) => this.session(reed, { ...fields, rating }));
  }

  note({ id: sessionId, startedAt, endedAt }: Session, text: string): void {
    this.add('sessionNotes', { id: this.id(), sessionId, at: endedAt ?? startedAt, text });
  }

  recording({ id: sessionId, reedId, startedAt }: Session): void {
    const id = this.id();
    this.add('recordings', {
      id,
      sessionId,
      reedId,
      fileName: `${id}.m4a`,
      durationSec: 42,
      createdAt: startedAt,
    });
  }

  private gear(name: string, size: string | null): Omit<Records['instruments'], 'type'> {
    return { id: this.id(), name, size, notes: null, retiredAt: null, createdAt: this.stamp() };
  }

  private add<Table extends keyof Log>(table: Table, row: Records[Table]): Records[Table] {
    this.log[table].push(row);
    return row;
  }

  private stamp(): string {
    return this.time.toISOString();
  }

  private id(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(this.random() * 16).toString(16),
    );
  }
}
