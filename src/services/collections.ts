export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const distinct = <T>(items: Iterable<T>) => [...new Set(items)];

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** 0, 1, … up to but not including `length`. */
export const upTo = (length: number) => Array.from({ length }, (_, index) => index);

export const inChunks = <T>(items: readonly T[], size: number) =>
  upTo(Math.ceil(items.length / size)).map((at) => items.slice(at * size, (at + 1) * size));
