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
  const [state, setState] = useState({ resetKey, limit: initialLimit });
  const limit = state.resetKey === resetKey ? state.limit : initialLimit;
  const loadNextPage = useCallback(
    () => setState({ resetKey, limit: limit + PAGE_SIZE }),
    [resetKey, limit],
  );
  return { limit, loadNextPage };
}
