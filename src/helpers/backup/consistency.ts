import type { InstrumentType } from '../../types/instruments';
import { LOG_TABLES, type Log, type LogTable, type Reed, type Session } from '../../types/records';
import { keyColumns, REFERENCES } from '../../types/tables';
import { statusInPlay } from '../breakIn';
import { findById, findRepeat, groupBy, idsOf } from '../collections';
import { hasValidSize } from '../gearFit';
import { labelKey } from '../labels';

/** A sentence naming what is wrong, or nothing. */
type Problem = string | undefined;

/** Checks what no single field shows: keys, references, and the rules that span records. */
export function findInconsistency(log: Log): Problem {
  return firstProblem(
    [
      checkKeys,
      checkReferences,
      checkGear,
      checkCycles,
      checkReeds,
      checkSets,
      checkSessions,
      checkRunning,
      checkRecordings,
    ],
    (check) => check(log),
  );
}

function firstProblem<Item>(
  items: readonly Item[],
  check: (item: Item, index: number) => Problem | false,
): Problem {
  for (const [index, item] of items.entries()) {
    const problem = check(item, index);
    if (problem) return problem;
  }
}

function checkRows<Row>(
  table: LogTable,
  rows: readonly Row[],
  check: (row: Row) => Problem | false,
): Problem {
  return firstProblem(rows, (row, index) => {
    const problem = check(row);
    return problem && `In ${table}, row ${index + 1}: ${problem}.`;
  });
}

function rowsOf(log: Log, table: LogTable): Record<string, unknown>[] {
  return log[table];
}

function checkKeys(log: Log): Problem {
  return firstProblem(LOG_TABLES, (table) => {
    const columns = keyColumns(table);
    const rows = rowsOf(log, table);
    const repeat = findRepeat(rows, (row) => columns.map((column) => row[column]).join('\0'));
    return repeat && `In ${table}, row ${rows.indexOf(repeat) + 1}: its id is repeated.`;
  });
}

function checkReferences(log: Log): Problem {
  const ids = new Map(
    LOG_TABLES.map((table) => [table, new Set(rowsOf(log, table).map((row) => row.id))]),
  );
  return firstProblem(LOG_TABLES, (table) =>
    firstProblem(Object.entries<LogTable>(REFERENCES[table] ?? {}), ([column, target]) =>
      checkRows(table, rowsOf(log, table), (row) => {
        const dangles = row[column] !== null && !ids.get(target)?.has(row[column]);
        return dangles && `${column} refers to a record that is missing from ${target}`;
      }),
    ),
  );
}

function checkGear({ instruments, mouthpieces }: Log): Problem {
  const checkSize = (type: InstrumentType, size: string | null): Problem | false =>
    !hasValidSize({ type, size }) && `“${size}” is not a size of ${type}`;
  return (
    checkRows('instruments', instruments, (row) => checkSize(row.type, row.size)) ??
    checkRows('mouthpieces', mouthpieces, (row) => checkSize(row.instrumentType, row.size))
  );
}

function checkCycles({ breakInCycles, breakInSteps }: Log): Problem {
  if (findRepeat(breakInSteps, (step) => `${step.position} ${step.cycleId}`)) {
    return 'Two steps of a break-in cycle have the same position.';
  }
  const withSteps = new Set(breakInSteps.map((step) => step.cycleId));
  return checkRows(
    'breakInCycles',
    breakInCycles,
    ({ id }) => !withSteps.has(id) && 'it has no steps',
  );
}

function checkReeds({ reeds, breakInSteps }: Log): Problem {
  const inPlay = reeds.filter((reed) => reed.status !== 'retired');
  const twin = findRepeat(inPlay, (reed) => labelKey(reed.label));
  if (twin) return `Two reeds that are not retired are both labelled “${twin.label}”.`;

  const steps = groupBy(breakInSteps, (step): string | null => step.cycleId);
  return checkRows('reeds', reeds, (reed) =>
    checkStatus(reed, steps.get(reed.breakInCycleId)?.length ?? 0),
  );
}

function checkStatus(reed: Reed, stepCount: number): Problem {
  if (reed.breakInCycleId && reed.breakInStepIndex > stepCount) {
    return 'breakInStepIndex is past the end of its cycle';
  }
  if (reed.status === 'retired') return;
  if (reed.retiredAt) return 'it has retiredAt but is not retired';
  if (reed.status !== statusInPlay(reed.breakInStepIndex, stepCount)) {
    return 'its status does not match its break-in step';
  }
}

function checkSets({ reeds, rotationMembers }: Log): Problem {
  if (findRepeat(rotationMembers, (member) => `${member.position} ${member.setId}`)) {
    return 'Two reeds of a rotation set have the same position.';
  }
  const retired = new Set(idsOf(reeds.filter((reed) => reed.status === 'retired')));
  return checkRows(
    'rotationMembers',
    rotationMembers,
    ({ reedId }) => retired.has(reedId) && 'a retired reed is in a set',
  );
}

function checkSessions({ sessions }: Log): Problem {
  return checkRows('sessions', sessions, checkTimes);
}

function checkTimes({ state, startedAt, endedAt, durationSec, rating }: Session): Problem {
  if (state === 'running') {
    const hasOutcome = endedAt !== null || durationSec !== null || rating !== null;
    return hasOutcome ? 'it is running but has an end, a length or a rating' : undefined;
  }
  if (endedAt === null || durationSec === null) return 'it has ended but has no endedAt';
  if (endedAt < startedAt) return 'it ends before it starts';
  const seconds = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
  if (Math.abs(seconds - durationSec) >= 1) return 'durationSec does not match its times';
}

function checkRunning({ sessions, reeds }: Log): Problem {
  const [running, another] = sessions.filter((session) => session.state === 'running');
  if (another) return 'More than one session is running.';
  if (findById(reeds, running?.reedId)?.status === 'retired') {
    return 'A session is running on a retired reed.';
  }
}

function checkRecordings({ sessions, recordings }: Log): Problem {
  const twin = findRepeat(recordings, (recording) => recording.fileName);
  if (twin) return `Two recordings share the file “${twin.fileName}”.`;

  const reedOf = new Map(sessions.map((session) => [session.id, session.reedId]));
  return checkRows(
    'recordings',
    recordings,
    ({ sessionId, reedId }) => reedOf.get(sessionId) !== reedId && 'its reed is not its session’s',
  );
}
