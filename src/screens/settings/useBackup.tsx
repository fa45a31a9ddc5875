import { useAsk } from '../../components/dialogs/useAsk';
import { BackupRefusal } from '../../helpers/backup/refusals';
import { explain } from '../../helpers/errors';
import { fileNameOf } from '../../helpers/paths';
import { exportBackup } from '../../operations/backup/exportBackup';
import type { OnProgress } from '../../operations/backup/progress';
import { restoreBackup, type RestorePreview } from '../../operations/backup/restoreBackup';
import { useOverlay } from '../../providers/OverlayProvider';
import { useServices } from '../../providers/services';
import { selectIsRecording } from '../../store/audio';
import { useAppSelector, usePerform } from '../../store/hooks';
import { notify } from '../../store/notices';
import { ProgressSheet } from './ProgressSheet';
import { RestoreSummary } from './RestoreSummary';

export function useBackup(): Record<'exportLog' | 'restoreLog', () => Promise<void>> {
  const { documents, system } = useServices();
  const perform = usePerform();
  const ask = useAsk();
  const openOverlay = useOverlay();
  const isRecording = useAppSelector(selectIsRecording);

  /** Holds the app behind a progress sheet, so that nothing changes the log meanwhile. */
  async function showingProgress<Result>(
    title: string,
    job: (onProgress: OnProgress) => Promise<Result>,
  ): Promise<Result> {
    const overlay = openOverlay();
    const allowSleep = system.keepAwake();
    try {
      return await job((progress) => overlay.draw(<ProgressSheet title={title} {...progress} />));
    } finally {
      allowSleep();
      overlay.close();
    }
  }

  async function report(error: unknown, otherwise: string): Promise<void> {
    if (!(error instanceof BackupRefusal)) return notify(explain(error, otherwise));
    await ask({
      title: error.message,
      message: `${error.reason} Nothing was changed.`,
      dismissLabel: 'OK',
    });
  }

  async function handOver(zipPath: string): Promise<void> {
    const { save } = documents;
    if (!save) return documents.share(zipPath);
    await ask({
      title: 'Your backup is ready',
      message: `Keep ${fileNameOf(zipPath)} somewhere that outlasts this phone.`,
      choices: [
        { label: 'Share', onPress: () => documents.share(zipPath) },
        {
          label: 'Save to a folder',
          variant: 'tonal',
          onPress: async () => (await save(zipPath)) && notify('Backup saved'),
        },
      ],
    });
  }

  function confirm(preview: RestorePreview): Promise<boolean> {
    return ask({
      title: 'Restore this backup?',
      message: 'It replaces everything on this phone. This cannot be undone.',
      details: <RestoreSummary {...preview} />,
      choices: [{ label: 'Replace all data', variant: 'danger' }],
    });
  }

  return {
    async exportLog() {
      if (isRecording) return notify('Stop the recording first');
      try {
        await handOver(
          await showingProgress('Exporting', (onProgress) => perform(exportBackup, onProgress)),
        );
      } catch (error) {
        await report(error, 'The backup could not be written. Your log is unchanged.');
      }
    },

    async restoreLog() {
      try {
        const isRestored = await showingProgress('Restoring', (onProgress) =>
          perform(restoreBackup, { confirm, onProgress }),
        );
        if (isRestored) notify('Backup restored');
      } catch (error) {
        await report(error, 'The backup could not be restored. Your log is unchanged.');
      }
    },
  };
}
