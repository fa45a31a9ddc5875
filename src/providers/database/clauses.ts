import { NOT_NULL } from '../../types/repository';
import type { SqlValue } from '../../types/sql';

interface Condition {
  sql: string;
  params: SqlValue[];
}

/** Column names come from the app's own code. Every value travels as a parameter. */
export function conditionOf(where: object = {}): Condition {
  const terms = Object.entries(where).map(([column, match]) => termOf(column, match));
  return {
    sql: terms.map((term) => term.sql).join(' AND ') || 'true',
    params: terms.flatMap((term) => term.params),
  };
}

function termOf(column: string, match: unknown): Condition {
  if (match === null) return { sql: `${column} IS NULL`, params: [] };
  if (match === NOT_NULL) return { sql: `${column} IS NOT NULL`, params: [] };
  if (Array.isArray(match)) {
    return {
      sql: `${column} IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(match)],
    };
  }
  return { sql: `${column} = ?`, params: [match as SqlValue] };
}

export function orderOf(columns: readonly string[] = [], descending = false): string {
  const terms = columns.map((column) => (descending ? `${column} DESC` : column));
  return terms.length > 0 ? `ORDER BY ${terms.join()}` : '';
}
