import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** A real SQLite database in memory. Like a file, it outlives its connections. */
export async function createDatabase(bytes = undefined) {
  const database = new (await engine).Database(bytes);
  // As closing does, this undoes an open transaction. The savepoint makes sure that there is one.
  const disconnect = () => database.exec('SAVEPOINT closing; ROLLBACK; PRAGMA foreign_keys = OFF');

  function query(sql, params = []) {
    const rows = [];
    database.each(
      sql,
      params,
      (row) => rows.push(row),
      () => undefined,
    );
    return rows;
  }

  return {
    query,
    disconnect,
    bytes: () => database.export(),
    open: async () => ({
      exec: async (sql) => void database.exec(sql),
      query: async (sql, params) => query(sql, params),
      close: async () => void disconnect(),
    }),
  };
}
