export const wordsOf = (text: string) => text.split(/\s+/).filter(Boolean);

/**
 * Every way to choose `size` items, those from the front of the list first. Taking an item out of
 * the list leaves the other choices in the same order.
 */
export function* choicesOf<T>(items: readonly T[], size: number): Generator<T[]> {
  if (size === 0) {
    yield [];
    return;
  }
  for (let last = size - 1; last < items.length; last++) {
    for (const rest of choicesOf(items.slice(0, last), size - 1)) yield [...rest, items[last]!];
  }
}
