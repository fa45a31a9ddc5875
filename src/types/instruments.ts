export const INSTRUMENT_TYPES = ['clarinet', 'saxophone', 'oboe', 'bassoon', 'other'] as const;

export type InstrumentType = (typeof INSTRUMENT_TYPES)[number];

export const SIZES: Record<InstrumentType, readonly string[]> = {
  clarinet: ['E♭', 'C', 'B♭', 'A', 'basset horn', 'alto', 'bass', 'contra'],
  saxophone: ['sopranino', 'soprano', 'alto', 'tenor', 'baritone', 'bass'],
  oboe: ['oboe', "oboe d'amore", 'English horn'],
  bassoon: ['bassoon', 'contrabassoon'],
  other: [],
};
