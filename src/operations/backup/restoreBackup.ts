import { idsOf } from '../../helpers/collections';
import { bestEffort } from '../../helpers/errors';
import { countLog, type LogCounts } from '../../queries/log';
import { LOG_TABLES, type Log, type LogTable, type Recording } from '../../types/records';
import type { Tables } from '../../types/repository';
import type { Services } from '../../types/services';
import type { Rows } from '../../types/tables';
import { audioPath, deleteLoose, deleteWithAudio, markLoose } from '../audioFiles';
import { requireNotPlaying } from '../guards';
import { openBackup, type OpenedBackup } from './openBackup';
import { withProgress, type OnProgress } from './progress';

export interface RestorePreview {
  exportedAt: string | null;
  inBackup: LogCounts;
  onPhone: LogCounts;
  missingAudio: number;
}

interface RestoreHooks {
  confirm: (preview: RestorePreview) => Promise<boolean>;
  onProgress: OnProgress;
}

/** Lets the player pick a backup and replaces the log with it. False if they back out. */
export async function restoreBackup(
  services: Services,
  { confirm, onProgress }: RestoreHooks,
): Promise<boolean> {
  const { repository, documents, files, newId } = services;
  await repository.read(requireNotPlaying);
  // Reported before `pick`, which copies the file before it resolves.
  onProgress({ step: 'Opening the file', done: 0 });
  const zipPath = await documents.pick();
  if (!zipPath) return false;

  const folder = `${files.scratchFolder}/${newId()}`;
  try {
    const backup = await openBackup(services, zipPath, folder, onProgress);
    if (!(await confirm(previewOf(backup, await repository.read(countLog))))) return false;
    await replaceEverything(services, backup, onProgress);
    return true;
  } finally {
    await bestEffort(files.remove(folder));
    await bestEffort(files.remove(zipPath));
  }
}

export async function replaceTables(db: Tables, log: Log): Promise<void> {
  const fill = <Table extends LogTable>(table: Table, rows: Rows[Table][]): Promise<void> =>
    db[table].save(rows);
  for (const table of [...LOG_TABLES].reverse()) await db[table].delete({});
  for (const table of LOG_TABLES) await fill(table, log[table]);
}

function audioOf({ audioPaths }: OpenedBackup, { fileName }: Recording): string | undefined {
  return audioPaths.get(fileName.normalize());
}

function previewOf(backup: OpenedBackup, onPhone: LogCounts): RestorePreview {
  const { reeds, sessions, recordings } = backup.log;
  return {
    exportedAt: backup.exportedAt,
    inBackup: { reed: reeds.length, session: sessions.length, recording: recordings.length },
    onPhone,
    missingAudio: recordings.filter((recording) => !audioOf(backup, recording)).length,
  };
}

/** New audio moves in beside the old; then one transaction decides which of the two is kept. */
async function replaceEverything(
  services: Services,
  backup: OpenedBackup,
  onProgress: OnProgress,
): Promise<void> {
  const { repository, files } = services;
  const claimName = await nameClaimer(services);
  const arrivals = backup.log.recordings.map((recording) => ({
    source: audioOf(backup, recording),
    recording: { ...recording, fileName: claimName(recording.fileName) },
  }));
  const recordings = arrivals.map(({ recording }) => recording);
  const fileNames = recordings.map(({ fileName }) => fileName);

  try {
    await repository.transaction((db) => markLoose(db, fileNames));
    await files.makeFolder(files.audioFolder);
    await withProgress(
      arrivals,
      { step: 'Moving recordings in', from: 0.5, to: 0.7 },
      onProgress,
      async ({ source, recording }) => {
        if (source) await files.move(source, audioPath(files, recording.fileName));
      },
    );

    onProgress({ step: 'Replacing your log', done: 0.7 });
    await deleteWithAudio(services, {}, async (db) => {
      await requireNotPlaying(db);
      await replaceTables(db, { ...backup.log, recordings });
      await db.looseAudio.delete({ id: fileNames });
    });
  } catch (error) {
    await bestEffort(deleteIfStillLoose(services, fileNames));
    throw error;
  }
}

/** Asks the database, because a commit can report failure after it has gone through. */
async function deleteIfStillLoose(services: Services, fileNames: string[]): Promise<void> {
  const loose = await services.repository.read((db) =>
    db.looseAudio.list({ where: { id: fileNames } }),
  );
  await deleteLoose(services, idsOf(loose));
}

/** Returns a function that grants a file name if nothing on the phone has it, or else a new one. */
async function nameClaimer({
  repository,
  files,
  newId,
}: Services): Promise<(wanted: string) => string> {
  const folded = (name: string): string => name.normalize().toLowerCase();
  const recordings = await repository.read((db) => db.recordings.listColumns(['fileName']));
  const taken = new Set([
    ...recordings.map(({ fileName }) => folded(fileName)),
    ...(await files.list(files.audioFolder)).map(({ name }) => folded(name)),
  ]);
  return (wanted) => {
    const name = taken.has(folded(wanted)) ? `${newId()}.m4a` : wanted;
    taken.add(folded(name));
    return name;
  };
}
