import type { Room } from '@conference/domain/programme/records';
import { HOUR_MS, type Interval, MINUTE_MS } from '@conference/domain/time/interval';
import { wallClock } from '@conference/domain/time/zone';
import type { Entry } from '../draft';

export const PIXELS_PER_MINUTE = 1.8;
export const STEP_MS = 5 * MINUTE_MS;

/** More sessions side by side would be too narrow to read. The rest are counted, and found in the table. */
export const MAX_LANES = 4;

export interface GridColumn {
  roomId: string | null;
  entries: Entry[];
}

export interface DayLayout extends Interval {
  columns: GridColumn[];
}

export interface Block {
  entry: Entry;
  lane: number;
  /** How many lanes its run of overlapping sessions needs. */
  lanes: number;
}

export function pixelsFor(ms: number): number {
  return (ms / MINUTE_MS) * PIXELS_PER_MINUTE;
}

/** `entries` are one day's, by start time. Whole hours are shown, with one to spare at each end. */
export function layOutDay(entries: Entry[], rooms: Room[], timeZone: string): DayLayout {
  const byRoom = new Map<string | null, Entry[]>(rooms.map(({ id }) => [id, []]));
  byRoom.set(null, []);
  for (const entry of entries) (byRoom.get(entry.session.roomId) ?? byRoom.get(null))?.push(entry);
  const offered = new Set<string | null>(rooms.filter(({ kind }) => kind === 'room').map(({ id }) => id));
  const columns = [...byRoom]
    .map(([roomId, held]) => ({ roomId, entries: held }))
    .filter((column) => column.entries.length > 0 || offered.has(column.roomId));

  const first = entries[0]?.startMs ?? 0;
  const pastTheHour = Number(wallClock(first, timeZone).time.slice(3)) * MINUTE_MS + (first % MINUTE_MS);
  const startMs = first - pastTheHour - HOUR_MS;
  const last = entries.reduce((latest, { endMs }) => Math.max(latest, endMs), first);
  const hours = Math.min(27, Math.max(8, Math.ceil((last - startMs) / HOUR_MS) + 1));
  return { columns, startMs, endMs: startMs + hours * HOUR_MS };
}

/** Puts sessions that overlap side by side. */
export function placeInLanes(entries: Entry[]): Block[] {
  const runs: { blocks: Omit<Block, 'lanes'>[]; laneEnds: number[] }[] = [];
  for (const entry of entries) {
    let run = runs.at(-1);
    if (!run || run.laneEnds.every((end) => end <= entry.startMs))
      runs.push((run = { blocks: [], laneEnds: [] }));
    const free = run.laneEnds.findIndex((end) => end <= entry.startMs);
    const lane = free < 0 ? run.laneEnds.length : free;
    if (lane === MAX_LANES) continue;
    run.laneEnds[lane] = Math.max(entry.endMs, entry.startMs + STEP_MS);
    run.blocks.push({ entry, lane });
  }
  return runs.flatMap(({ blocks, laneEnds }) =>
    blocks.map((block) => ({ ...block, lanes: laneEnds.length })),
  );
}
