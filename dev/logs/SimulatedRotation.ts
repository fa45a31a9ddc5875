import { compareNames } from '../../src/helpers/ordering';
import { plainDateOf } from '../../src/helpers/wording/time';
import type { Reed, Session } from '../../src/types/records';
import type { LogBuilder } from './LogBuilder';

const NOTES = [
  'Easy response above the break.',
  'A little stuffy in the low register.',
  'Took longer than usual to soak.',
  'Good for soft entries. Keep for the concert.',
  'Edgy at forte in this dry room.',
];

interface Options {
  name: string;
  /** Reeds are labelled with this and a running number. */
  prefix: string;
  size: number;
  /** About how many sessions a reed lasts. */
  lifespan: number;
  fields: Partial<Reed>;
}

interface Slot {
  reed: Reed;
  quality: number;
  playsLeft: number;
}

/** A set whose reeds are played in turn, fade, and are replaced. */
export class SimulatedRotation {
  readonly setId: string;
  private readonly slots: Slot[];
  private bought = 0;
  private turn = 0;

  constructor(
    private readonly builder: LogBuilder,
    private readonly options: Options,
  ) {
    this.setId = builder.set(options.name);
    this.slots = Array.from({ length: options.size }, () => this.buy());
  }

  /** `handicap` is how much worse than usual any reed plays on this gear. */
  play(gear: Partial<Session>, handicap = 0): Session {
    const { builder, slots, setId } = this;
    const position = this.turn++ % slots.length;
    const slot = slots[position] as Slot;
    const fading = Math.max(0, 4 - slot.playsLeft) * 0.9;
    const rating = Math.round(slot.quality - fading - handicap + builder.random() - 0.5);
    const session = builder.session(slot.reed, {
      setId,
      suggestedReedId: slot.reed.id,
      durationSec: Math.round(1200 + builder.random() * 2300),
      rating: builder.random() < 0.94 ? rating : null,
      ...gear,
    });

    const note = NOTES[Math.floor(builder.random() * NOTES.length * 4)];
    if (note) builder.note(session, note);
    if (--slot.playsLeft === 0) {
      builder.retire(slot.reed);
      slots[position] = this.buy();
    }
    return session;
  }

  /** Writes the set's members, once the playing is over. */
  finish(...extraReeds: Reed[]): void {
    const reeds = [...this.slots.map(({ reed }) => reed), ...extraReeds];
    this.builder.fill(
      this.setId,
      reeds.sort((a, b) => compareNames(a.label, b.label)),
    );
  }

  newReed(fields: Partial<Reed> = {}): Reed {
    const { builder, options } = this;
    return builder.reed(`${options.prefix} ${++this.bought}`, {
      purchasedOn: plainDateOf(builder.time),
      ...options.fields,
      ...fields,
    });
  }

  private buy(): Slot {
    const { random } = this.builder;
    return {
      reed: this.newReed(),
      quality: 6.8 + random() * 2.4,
      playsLeft: Math.round(this.options.lifespan * (0.7 + random() * 0.6)),
    };
  }
}
