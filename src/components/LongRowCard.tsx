import type { ReactNode } from 'react';
import { PagedRowCard } from './PagedRowCard';
import { usePagination } from './usePagination';

interface Props<Item> {
  items: readonly Item[];
  /** The plural noun in the "Show more" label. */
  noun: string;
  initialLimit?: number;
  renderRow: (item: Item) => ReactNode;
}

/** A `PagedRowCard` over `items` that are already in memory. */
export function LongRowCard<Item>({
  items,
  noun,
  initialLimit,
  renderRow,
}: Props<Item>): ReactNode {
  const { limit, loadNextPage } = usePagination({ initialLimit });
  const page = { items: items.slice(0, limit), hasMore: items.length > limit };
  return (
    <PagedRowCard
      page={page}
      renderRow={renderRow}
      nextPageLabel={`Show more ${noun}`}
      onLoadNextPage={loadNextPage}
    />
  );
}
