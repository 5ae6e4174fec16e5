import type { ListItem } from '../../ui/programme/SessionList';

/** The heading of the latest sessions to have begun if one of them still runs, else that of the next ones. */
export function indexOfNow(items: readonly ListItem[], now: number): number {
  let heading = 0;
  let running: number | undefined;
  for (const [index, item] of items.entries()) {
    if (typeof item === 'string') heading = index;
    else if (item.startMs > now) return running ?? heading;
    else if (item.endMs > now) running = heading;
    else if (running !== heading) running = undefined;
  }
  return running ?? heading;
}
