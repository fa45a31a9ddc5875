import type { ReactNode } from 'react';
import { sentences } from '../helpers/wording/text';
import { notify } from '../store/notices';
import { IconButton } from './Button';
import { deletion, MenuButton } from './dialogs/MenuButton';
import { useAsk } from './dialogs/useAsk';
import { Header } from './Header';
import type { Action } from './Touchable';
import { useLeaveScreen } from './useLeaveScreen';

interface Props {
  name: string;
  isRetired: boolean;
  /** What deleting takes with it. */
  deleteWarning: string;
  onEdit: Action;
  onRetire: Action;
  onReactivate: Action;
  onDelete: Action;
}

/** The actions on a reed or a piece of gear. Deleting always offers to retire instead. */
export function RetirableHeader({ name, isRetired, deleteWarning, ...actions }: Props): ReactNode {
  const leaveScreen = useLeaveScreen();
  const ask = useAsk();

  async function retire(): Promise<void> {
    await actions.onRetire();
    notify(`${name} is retired. Its history is kept.`);
  }

  async function remove(): Promise<void> {
    await actions.onDelete();
    leaveScreen();
  }

  function confirmDeletion(): Promise<boolean> {
    return ask({
      title: `Delete ${name}?`,
      message: sentences(deleteWarning, !isRetired && 'Retiring it keeps its history.'),
      choices: [
        !isRetired && { label: 'Retire instead', variant: 'tonal', onPress: retire },
        { label: 'Delete', variant: 'danger', onPress: remove },
      ],
    });
  }

  return (
    <Header>
      <IconButton icon="pencil-outline" label="Edit" onPress={actions.onEdit} />
      <MenuButton
        subject={name}
        items={[
          isRetired
            ? { label: 'Reactivate', icon: 'restore', onPress: actions.onReactivate }
            : { label: 'Retire', icon: 'archive-outline', onPress: retire },
          deletion('Delete', confirmDeletion),
        ]}
      />
    </Header>
  );
}
