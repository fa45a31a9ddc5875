import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { moved } from '../helpers/collections';
import { notifyFailure } from '../store/notices';
import { layout, SPACE, themedStyles, TOUCH_TARGET } from '../theme';
import { Card } from './Card';
import { MenuButton, type MenuItem } from './dialogs/MenuButton';
import { Icon } from './Icon';
import { listStyle } from './Screen';

/** Only the strip of handles starts a drag, so the rest of a long list still scrolls. */
const HANDLE_STRIP = { left: 0, width: SPACE.l + TOUCH_TARGET };

interface Entry {
  id: string;
  name: string;
  content: ReactNode;
  /** Offered in the row's menu, after "Move up" and "Move down". */
  removal: MenuItem;
}

interface Props {
  entries: Entry[];
  onMove: (id: string, to: number) => unknown;
  header: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

export function SortableList({ entries, onMove, header, footer, empty }: Props): ReactNode {
  const styles = useStyles();
  // A dropped row stays where it fell until the stored order comes back.
  const [drop, setDrop] = useState<{ before: Entry[]; after: Entry[] } | null>(null);
  const shown = drop?.before === entries ? drop.after : entries;

  async function move(from: number, to: number): Promise<void> {
    const entry = shown[from];
    if (!entry || from === to) return;
    setDrop({ before: entries, after: moved(shown, from, to) });
    try {
      await onMove(entry.id, to);
    } catch (error) {
      setDrop(null);
      notifyFailure(error);
    }
  }

  function renderEntry({ item, drag, isActive }: RenderItemParams<Entry>): ReactNode {
    const index = shown.findIndex(({ id }) => id === item.id);
    return (
      <View style={styles.slot}>
        <Card style={[styles.entry, isActive && styles.lifted]}>
          {/* Screen readers reorder through the menu instead. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID={`drag ${item.name}`}
            onPressIn={drag}
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" tone="muted" />
          </Pressable>
          <View style={layout.fill}>{item.content}</View>
          <MenuButton
            subject={item.name}
            items={[
              index > 0 && {
                label: 'Move up',
                icon: 'arrow-up',
                onPress: () => move(index, index - 1),
              },
              index < shown.length - 1 && {
                label: 'Move down',
                icon: 'arrow-down',
                onPress: () => move(index, index + 1),
              },
              item.removal,
            ]}
          />
        </Card>
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      onDragEnd={({ from, to }) => void move(from, to)}
      activationDistance={5}
      dragHitSlop={HANDLE_STRIP}
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.fill}
      style={styles.list}
      contentContainerStyle={listStyle}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { height: '100%' },
  header: { paddingBottom: SPACE.m, gap: SPACE.l },
  slot: { paddingBottom: SPACE.s },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
    gap: 0,
  },
  lifted: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
