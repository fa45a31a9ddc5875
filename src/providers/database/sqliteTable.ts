import type { Selection, Table } from '../../types/repository';
import type { SqlDriver, SqlValue } from '../../types/sql';
import { getColumnNames, keyColumns, type Rows, type TableName } from '../../types/tables';
import { conditionOf, orderOf } from './clauses';

/** Bounds the size of the JSON that one statement carries to native code. */
const ROWS_PER_INSERT = 5000;

/** An upsert, because INSERT OR REPLACE deletes the old row first and so cascades. */
function upsertSql(table: TableName, columns: readonly string[]): string {
  const key = keyColumns(table);
  const updates = columns
    .filter((column) => !key.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (${key.join()}) DO ${updates.length > 0 ? `UPDATE SET ${updates.join()}` : 'NOTHING'}`;
}

export function sqliteTable<Name extends TableName>(
  driver: SqlDriver,
  table: Name,
): Table<Rows[Name]> {
  type Row = Rows[Name];
  const allColumns = getColumnNames(table) as (keyof Row & string)[];

  function select<Result>(
    columns: readonly string[],
    { where, orderBy, descending, limit = -1 }: Selection<Row> = {},
  ): Promise<Result[]> {
    const { sql, params } = conditionOf(where);
    return driver.query(
      `SELECT ${columns.join()} FROM ${table} WHERE ${sql}
       ${orderOf(orderBy && [...orderBy, 'rowid'], descending)} LIMIT ?`,
      [...params, limit],
    );
  }

  return {
    list: (selection) => select(allColumns, selection),
    listColumns: select,

    async get(id) {
      const [row] = await driver.query<Row>(`SELECT * FROM ${table} WHERE id = ?`, [id]);
      return row ?? null;
    },

    async count(where) {
      const [row] = await select<{ total: number }>(['count(*) AS total'], { where });
      return row?.total ?? 0;
    },

    async save(rows) {
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const values = rows
          .slice(start, start + ROWS_PER_INSERT)
          .map((row) => allColumns.map((column) => row[column]));
        await driver.query(upsertSql(table, allColumns), [JSON.stringify(values)]);
      }
    },

    async update(where, changes) {
      const { sql, params } = conditionOf(where);
      const assignments = Object.keys(changes).map((column) => `${column} = ?`);
      await driver.query(`UPDATE ${table} SET ${assignments.join()} WHERE ${sql}`, [
        ...(Object.values(changes) as SqlValue[]),
        ...params,
      ]);
    },

    async delete(where) {
      const { sql, params } = conditionOf(where);
      await driver.query(`DELETE FROM ${table} WHERE ${sql}`, params);
    },
  };
}
