import type { ReactNode } from 'react';
import type { Page } from '../queries/paging';
import { Button } from './Button';
import { RowCard } from './Card';

interface Props<Item> {
  page: Page<Item>;
  /** The plural noun in the "Show more" label. */
  noun: string;
  renderRow: (item: Item) => ReactNode;
  onLoadNextPage: () => void;
}

export function PagedRowCard<Item>({
  page,
  noun,
  renderRow,
  onLoadNextPage,
}: Props<Item>): ReactNode {
  return (
    <RowCard>
      {page.items.map(renderRow)}
      {page.hasMore && (
        <Button variant="plain" label={`Show more ${noun}`} onPress={onLoadNextPage} />
      )}
    </RowCard>
  );
}
