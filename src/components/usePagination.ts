import { useState } from 'react';

const INITIAL_LIMIT = 8;
const PAGE_SIZE = 24;

interface Pagination {
  limit: number;
  loadNextPage: () => void;
}

/** The row limit of a list query. It resets to `initialLimit` when `listKey` changes. */
export function usePagination(listKey: string, initialLimit = INITIAL_LIMIT): Pagination {
  const [state, setState] = useState({ listKey, limit: initialLimit });
  const limit = state.listKey === listKey ? state.limit : initialLimit;
  return { limit, loadNextPage: () => setState({ listKey, limit: limit + PAGE_SIZE }) };
}
