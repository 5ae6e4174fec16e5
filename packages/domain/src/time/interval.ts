export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since the epoch; the end is exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export type Phase = 'past' | 'running' | 'upcoming';

export function intervalOf({ start, end }: { start: string; end: string }): Interval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** True when the two share time. Back to back is no overlap. */
export function overlaps(a: Interval, b: Interval): boolean {
  return Math.max(a.startMs, b.startMs) < Math.min(a.endMs, b.endMs);
}

export function phaseAt({ startMs, endMs }: Interval, now: number): Phase {
  if (now < startMs) return 'upcoming';
  return now < endMs ? 'running' : 'past';
}
