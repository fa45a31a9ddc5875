import { groupBy, sum } from '../../src/helpers/collections';
import { createQueue } from '../../src/helpers/queue';
import { RECORD_SCHEMAS } from '../../src/types/records';
import { ENDED, NOT_NULL, RUNNING, SESSION_ORDER } from '../../src/types/repository';
import { keyColumns, REFERENCES, TABLE_NAMES } from '../../src/types/tables';

const LINKS = Object.entries(REFERENCES).flatMap(([table, columns]) =>
  Object.entries(columns).map(([column, target]) => {
    const isOptional = RECORD_SCHEMAS[table]?.shape[column].safeParse(null).success;
    return { table, column, target, isOptional };
  }),
);

/** The repository's interface over plain arrays. Rows are replaced, never changed in place. */
export function createMemoryRepository() {
  const enqueue = createQueue();
  let stored = Object.fromEntries(TABLE_NAMES.map((name) => [name, []]));
  return {
    read: (work) => enqueue(() => work(open(stored))),
    transaction: (work) =>
      enqueue(async () => {
        const draft = { ...stored };
        const result = await work(open(draft));
        stored = draft;
        return result;
      }),
  };
}

function open(data) {
  const tables = TABLE_NAMES.map((name) => [name, table(data, name)]);
  return { ...Object.fromEntries(tables), sums: sums(data) };
}

function matches(row, where = {}) {
  return Object.entries(where).every(([column, match]) =>
    match === NOT_NULL ? row[column] !== null : [match].flat().includes(row[column]),
  );
}

function select(rows, { where, orderBy = [], descending, limit = Infinity } = {}) {
  function compare(a, b) {
    const column = orderBy.find((candidate) => a[candidate] !== b[candidate]);
    if (!column) return 0;
    return a[column] === null || (b[column] !== null && a[column] < b[column]) ? -1 : 1;
  }
  const sorted = rows.filter((row) => matches(row, where)).sort(compare);
  return (descending ? sorted.reverse() : sorted).slice(0, limit).map((row) => ({ ...row }));
}

function table(data, name) {
  const keyOf = (row) => JSON.stringify(keyColumns(name).map((column) => row[column]));
  function replace(rows) {
    data[name] = rows;
    enforceConstraints(data);
  }
  return {
    get: async (id) => select(data[name], { where: { id } })[0] ?? null,
    list: async (selection) => select(data[name], selection),
    listColumns: async (columns, selection) =>
      select(data[name], selection).map((row) =>
        Object.fromEntries(columns.map((column) => [column, row[column]])),
      ),
    count: async (where) => select(data[name], { where }).length,
    save: async (rows) =>
      replace([
        ...new Map([...data[name], ...rows].map((row) => [keyOf(row), { ...row }])).values(),
      ]),
    update: async (where, changes) =>
      replace(data[name].map((row) => (matches(row, where) ? { ...row, ...changes } : row))),
    delete: async (where) => remove(data, name, where),
  };
}

function remove(data, name, where) {
  const ids = select(data[name], { where }).map((row) => row.id);
  data[name] = data[name].filter((row) => !matches(row, where));
  for (const { table, column, isOptional } of LINKS.filter(({ target }) => target === name)) {
    const cleared = (row) => (ids.includes(row[column]) ? { ...row, [column]: null } : row);
    if (isOptional) data[table] = data[table].map(cleared);
    else remove(data, table, { [column]: ids });
  }
}

function enforceConstraints(data) {
  for (const { table, column, target } of LINKS) {
    const known = new Set([null, ...data[target].map((row) => row.id)]);
    if (data[table].some((row) => !known.has(row[column])))
      throw new Error('FOREIGN KEY constraint failed');
  }
  if (select(data.sessions, { where: RUNNING }).length > 1)
    throw new Error('UNIQUE constraint failed');
}

function sums(data) {
  function perOwner(link, where, reduce) {
    const sessions = select(data.sessions, {
      where: { [link]: NOT_NULL, ...where, ...ENDED },
      orderBy: SESSION_ORDER,
    });
    return new Map(
      [...groupBy(sessions, (row) => row[link])].map(([id, rows]) => [id, reduce(rows)]),
    );
  }
  const ratingsOf = (rows) => rows.flatMap((row) => row.rating ?? []);
  const totalOf = (rows) => ({ ratings: ratingsOf(rows).length, ratingSum: sum(ratingsOf(rows)) });
  return {
    usageBy: async (link, where) =>
      perOwner(link, where, (rows) => ({
        ...totalOf(rows),
        sessions: rows.length,
        seconds: sum(rows.map((row) => row.durationSec)),
      })),
    latestBy: async (link, ids, where) =>
      perOwner(link, { ...where, [link]: ids }, (rows) => rows.at(-1)),
    sumRatingsByReed: async (reedIds, limit) =>
      new Map(
        reedIds.map((reedId) => {
          const where = { reedId, rating: NOT_NULL, ...ENDED };
          const latestRows = select(data.sessions, {
            where,
            orderBy: SESSION_ORDER,
            descending: true,
            limit,
          });
          return [reedId, totalOf(latestRows)];
        }),
      ),
  };
}
