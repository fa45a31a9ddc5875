import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePrompt } from '../../components/dialogs/usePrompt';
import { RetirableHeader } from '../../components/RetirableHeader';
import { listedCounts, sentences } from '../../helpers/wording/text';
import { deleteReed, LabelTaken, reactivateReed, retireReed } from '../../operations/reeds';
import type { ReedDetail } from '../../queries/reedDetail';
import { usePerform } from '../../store/hooks';
import type { Navigation } from '../../types/routes';

export function ReedHeader({ detail }: { detail: ReedDetail }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const perform = usePerform();
  const prompt = usePrompt();
  const { id: reedId, label, status } = detail.reed;
  const history = listedCounts({
    session: detail.sessionIds.length,
    note: detail.noteCount,
    recording: detail.recordings.length,
  });

  async function reactivate(): Promise<void> {
    try {
      await perform(reactivateReed, reedId);
    } catch (error) {
      if (!(error instanceof LabelTaken)) throw error;
      await prompt({
        title: 'Choose a new label',
        message: `Another reed is now labelled ${label}.`,
        label: 'Label',
        initial: label,
        save: (newLabel) => perform(reactivateReed, reedId, newLabel),
      });
    }
  }

  return (
    <RetirableHeader
      name={label}
      isRetired={status === 'retired'}
      deleteWarning={sentences(
        history && `Its ${history} will be deleted too.`,
        'This cannot be undone.',
      )}
      onEdit={() => navigation.push('ReedForm', { reedId })}
      onRetire={() => perform(retireReed, reedId)}
      onReactivate={reactivate}
      onDelete={() => perform(deleteReed, reedId)}
    />
  );
}
