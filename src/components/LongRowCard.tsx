import type { ReactNode } from 'react';
import { PagedRowCard } from './PagedRowCard';
import { usePagination } from './usePagination';

interface Props<Item> {
  items: readonly Item[];
  noun: string;
  initialLimit?: number;
  renderRow: (item: Item) => ReactNode;
}

/** A `PagedRowCard` over `items` that are already in memory. */
export function LongRowCard<Item>({ items, initialLimit, ...props }: Props<Item>): ReactNode {
  const { limit, loadNextPage } = usePagination({ initialLimit });
  const page = { items: items.slice(0, limit), hasMore: items.length > limit };
  return <PagedRowCard {...props} page={page} onLoadNextPage={loadNextPage} />;
}
