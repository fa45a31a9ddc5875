export const PAGE_SIZE = 12;

export interface Page<Item> {
  items: Item[];
  /** Where the next page starts, or null at the end. */
  next: number | null;
}

/** Cuts a page from rows that start at `offset`. Any row past the page means there is more. */
export function pageOf<Item>(rows: readonly Item[], offset: number): Page<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE),
    next: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
