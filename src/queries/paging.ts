/** The first rows of a query result. */
export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}
