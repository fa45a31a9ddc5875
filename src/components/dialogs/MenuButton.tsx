import type { ReactNode } from 'react';
import { layout } from '../../theme';
import { Button, IconButton } from '../Button';
import { RowCard } from '../Card';
import { Icon, type IconName } from '../Icon';
import { rowStyle } from '../Row';
import { Text } from '../Text';
import { Touchable, type Action } from '../Touchable';
import { Sheet } from './Sheet';
import { useDialog } from './useDialog';

export interface MenuItem {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: Action;
}

export function deletion(label: string, onPress: Action): MenuItem {
  return { label, icon: 'delete-outline', destructive: true, onPress };
}

export function MenuButton({
  subject,
  items,
}: {
  subject: string;
  items: (MenuItem | false)[];
}): ReactNode {
  const openDialog = useDialog();

  async function openMenu(): Promise<void> {
    const chosen = await openDialog<MenuItem>((close) => (
      <Sheet
        title={subject}
        onDismiss={close}
        footer={<Button variant="plain" label="Cancel" onPress={close} />}
      >
        <RowCard>
          {items.map(
            (item) => item && <MenuRow key={item.label} {...item} onPress={() => close(item)} />,
          )}
        </RowCard>
      </Sheet>
    ));
    await chosen?.onPress();
  }

  return (
    <IconButton icon="dots-vertical" label={`More options for ${subject}`} onPress={openMenu} />
  );
}

function MenuRow({ label, icon, destructive, onPress }: MenuItem): ReactNode {
  const tone = destructive ? 'drop' : 'text';
  return (
    <Touchable label={label} onPress={onPress} style={rowStyle}>
      <Icon name={icon} tone={tone} />
      <Text variant="strong" tone={tone} style={layout.fill}>
        {label}
      </Text>
    </Touchable>
  );
}
