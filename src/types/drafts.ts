import { z } from 'zod';
import { minutes, note, optional, optionalNote } from './fields';
import {
  breakInCycleSchema,
  breakInStepSchema,
  instrumentSchema,
  reedSchema,
  rotationSetSchema,
  sessionSchema,
} from './records';

// A draft is the part of a record that the player fills in. Form and operation check the same one.

export const reedDraft = reedSchema.omit({
  id: true,
  status: true,
  breakInStepIndex: true,
  retiredAt: true,
  createdAt: true,
});
export type ReedDraft = z.input<typeof reedDraft>;

export const gearDraft = instrumentSchema.pick({ name: true, type: true, size: true, notes: true });
export type GearDraft = z.input<typeof gearDraft>;

export const setDraft = rotationSetSchema.pick({ name: true });

export const stepDraft = breakInStepSchema.omit({ cycleId: true, position: true });
export type StepDraft = z.input<typeof stepDraft>;

export const cycleDraft = breakInCycleSchema
  .pick({ name: true })
  .extend({ steps: z.array(stepDraft).min(1, 'Add at least one step') });
export type CycleDraft = z.input<typeof cycleDraft>;

export const noteDraft = z.object({ text: note });

export const verdictDraft = sessionSchema
  .pick({ rating: true, breakInStepCompleted: true })
  .extend({ closingNote: optionalNote, newMinutes: optional(minutes) });
export type VerdictDraft = z.input<typeof verdictDraft>;

export const correctionDraft = sessionSchema
  .pick({ reedId: true, instrumentId: true, mouthpieceId: true, rating: true })
  .extend({ newMinutes: optional(minutes) });
export type CorrectionDraft = z.input<typeof correctionDraft>;
