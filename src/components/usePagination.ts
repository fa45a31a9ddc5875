import { useCallback, useState } from 'react';

const INITIAL_LIMIT = 8;
const PAGE_SIZE = 24;

interface Options {
  initialLimit?: number;
  /** The limit returns to `initialLimit` when this value changes. */
  resetKey?: string;
}

interface Pagination {
  limit: number;
  loadNextPage: () => void;
}

export function usePagination({
  initialLimit = INITIAL_LIMIT,
  resetKey,
}: Options = {}): Pagination {
  const [limit, setLimit] = useState(initialLimit);
  const [previousKey, setPreviousKey] = useState(resetKey);
  if (resetKey !== previousKey) {
    setPreviousKey(resetKey);
    setLimit(initialLimit);
  }
  const loadNextPage = useCallback(() => setLimit(limit + PAGE_SIZE), [limit]);
  return { limit, loadNextPage };
}
