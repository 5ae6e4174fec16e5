import { intervalOf, phaseAt } from '../time/interval';

interface Timed {
  start: string;
  end: string;
  cancelled?: boolean;
}

/** Of some sessions, those that are running, and the one that starts soonest. Cancelled ones are neither. */
export function nowAndNext<Item extends Timed>(
  items: readonly Item[],
  now: number,
): { running: Item[]; next: Item | undefined } {
  const held = items
    .filter((item) => !item.cancelled)
    .map((item) => ({ item, interval: intervalOf(item) }))
    .sort((a, b) => a.interval.startMs - b.interval.startMs);
  return {
    running: held.filter(({ interval }) => phaseAt(interval, now) === 'running').map(({ item }) => item),
    next: held.find(({ interval }) => phaseAt(interval, now) === 'upcoming')?.item,
  };
}
