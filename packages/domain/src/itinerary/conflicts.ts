import { type Interval, overlaps } from '../time/interval';

/** The items that share time with another. */
export function findConflicts<Item extends Interval>(items: readonly Item[]): Set<Item> {
  const conflicting = new Set<Item>();
  let lastToEnd: Item | undefined;
  for (const item of [...items].sort((a, b) => a.startMs - b.startMs)) {
    if (lastToEnd && overlaps(lastToEnd, item)) conflicting.add(lastToEnd).add(item);
    if (!lastToEnd || item.endMs > lastToEnd.endMs) lastToEnd = item;
  }
  return conflicting;
}
