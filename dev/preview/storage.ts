import { clear as clearFiles } from 'idb-keyval';

export const ERASE_FLAG = 'canebook.erase';

/** Long enough for the page that a reload replaces to let go. */
const CLAIM_WAIT_MS = 2000;

/** A browser's SQLite storage serves one tab at a time. Says whether this tab got it. */
export function claimStorage(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('canebook', { signal: AbortSignal.timeout(CLAIM_WAIT_MS) }, () => {
        resolve(true);
        // Held for as long as the tab lives.
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** An open database cannot be erased, so erasing waits for the next start. */
export function restartEmpty(search: '' | '?sample'): void {
  sessionStorage.setItem(ERASE_FLAG, 'yes');
  location.assign(location.pathname + search);
}

export async function eraseIfAsked(): Promise<void> {
  if (!sessionStorage.getItem(ERASE_FLAG)) return;
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
  await clearFiles();
  sessionStorage.removeItem(ERASE_FLAG);
}
