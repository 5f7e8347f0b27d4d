export interface Identified {
  id: string;
}

/** The items of pages in order. An item that moved to a later page stays once. */
export function joinPages<Item extends Identified>(
  pages: { items: Item[] }[],
): Item[] {
  const seenIds = new Set<string>();
  return pages
    .flatMap(({ items }) => items)
    .filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/**
 * Whether showing nextItems instead of shownItems would move a row down. An
 * older item that a withdrawal pulls onto the end of the page moves none.
 */
export function hasInsertedItems(
  shownItems: Identified[],
  nextItems: Identified[],
): boolean {
  if (shownItems === nextItems || shownItems.length === 0) return false;
  const shownIds = new Set(shownItems.map(({ id }) => id));
  const firstNewIndex = nextItems.findIndex(({ id }) => !shownIds.has(id));
  if (firstNewIndex <= 0) return firstNewIndex === 0;
  return nextItems.slice(firstNewIndex).some(({ id }) => shownIds.has(id));
}
