import { createDatabase } from '../support/sqlite';

export async function openDatabaseAsync() {
  const { exec, query, close } = await (await createDatabase()).open();
  return { execAsync: exec, getAllAsync: query, closeAsync: close };
}
