import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { RowCard } from './Card';

const MORE_ROWS = 30;

interface Props<Item> {
  items: readonly Item[];
  /** What the items are, in the plural. */
  noun: string;
  firstRows?: number;
  renderRow: (item: Item) => ReactNode;
}

/** A card whose list grows with the years, so it draws only as many rows as are asked for. */
export function LongRowCard<Item>({
  items,
  noun,
  firstRows = 6,
  renderRow,
}: Props<Item>): ReactNode {
  const [shown, setShown] = useState(firstRows);
  return (
    <RowCard>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <Button
          variant="plain"
          label={`Show more ${noun}`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </RowCard>
  );
}
