import type { ReactNode } from 'react';
import type { Page } from '../queries/paging';
import { Button } from './Button';
import { RowCard } from './Card';

interface Props<Item> {
  page: Page<Item>;
  nextPageLabel: string;
  renderRow: (item: Item) => ReactNode;
  onLoadNextPage: () => void;
}

export function PagedRowCard<Item>({
  page,
  nextPageLabel,
  renderRow,
  onLoadNextPage,
}: Props<Item>): ReactNode {
  return (
    <RowCard>
      {page.items.map(renderRow)}
      {page.hasMore && <Button variant="plain" label={nextPageLabel} onPress={onLoadNextPage} />}
    </RowCard>
  );
}
