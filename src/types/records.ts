import { z } from 'zod';
import * as field from './fields';
import { INSTRUMENT_TYPES } from './instruments';

const { id, optional, timestamp } = field;
const instrumentType = z.enum(INSTRUMENT_TYPES);

export const instrumentSchema = z.object({
  id,
  name: field.name,
  type: instrumentType,
  size: field.optionalLine,
  notes: field.optionalNote,
  retiredAt: optional(timestamp),
  createdAt: timestamp,
});

const mouthpieceSchema = instrumentSchema.omit({ type: true }).extend({ instrumentType });

export const reedSchema = z.object({
  id,
  label: field.label,
  instrumentType,
  brandCut: field.optionalLine,
  strength: field.optionalLine,
  purchasedOn: optional(field.plainDate),
  defaultInstrumentId: optional(id),
  defaultMouthpieceId: optional(id),
  status: z.enum(['breaking_in', 'active', 'retired']),
  breakInCycleId: optional(id),
  breakInStepIndex: field.wholeNumber,
  retiredAt: optional(timestamp),
  notes: field.optionalNote,
  createdAt: timestamp,
});

export const rotationSetSchema = z.object({ id, name: field.name, createdAt: timestamp });

const rotationMemberSchema = z.object({ setId: id, reedId: id, position: field.wholeNumber });

export const breakInCycleSchema = z.object({ id, name: field.name });

export const breakInStepSchema = z.object({
  id,
  cycleId: id,
  position: field.wholeNumber,
  title: field.title,
  targetMinutes: optional(field.minutes),
  instruction: field.optionalNote,
});

export const sessionSchema = z.object({
  id,
  reedId: id,
  setId: optional(id),
  suggestedReedId: optional(id),
  instrumentId: optional(id),
  mouthpieceId: optional(id),
  startedAt: timestamp,
  endedAt: optional(timestamp),
  durationSec: optional(field.wholeNumber),
  rating: optional(field.rating),
  state: z.enum(['running', 'ended']),
  breakInStepCompleted: optional(z.int().min(1)),
});

const sessionNoteSchema = z.object({ id, sessionId: id, at: timestamp, text: field.note });

const recordingSchema = z.object({
  id,
  sessionId: id,
  reedId: id,
  fileName: field.bareFileName,
  durationSec: field.wholeNumber,
  createdAt: timestamp,
});

/** The player's ten tables. Each comes after the tables that it refers to. */
export const RECORD_SCHEMAS = {
  instruments: instrumentSchema,
  mouthpieces: mouthpieceSchema,
  breakInCycles: breakInCycleSchema,
  breakInSteps: breakInStepSchema,
  reeds: reedSchema,
  rotationSets: rotationSetSchema,
  rotationMembers: rotationMemberSchema,
  sessions: sessionSchema,
  sessionNotes: sessionNoteSchema,
  recordings: recordingSchema,
};

export type LogTable = keyof typeof RECORD_SCHEMAS;
export const LOG_TABLES = Object.keys(RECORD_SCHEMAS) as LogTable[];

export type Records = { [Table in LogTable]: z.output<(typeof RECORD_SCHEMAS)[Table]> };

/** Everything that a player has stored, audio aside. */
export type Log = { [Table in LogTable]: Records[Table][] };

export type Reed = Records['reeds'];
export type ReedStatus = Reed['status'];
export type RotationSet = Records['rotationSets'];
export type BreakInCycle = Records['breakInCycles'];
export type BreakInStep = Records['breakInSteps'];
export type Session = Records['sessions'];
export type RatedSession = Session & { rating: number };
export type SessionNote = Records['sessionNotes'];
export type Recording = Records['recordings'];
