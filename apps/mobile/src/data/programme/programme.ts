import type { Outline, Texts } from '@conference/domain/programme/release';
import { Timetable } from '@conference/domain/programme/timetable';
import type { Store } from '../store/store';
import { defineSnapshot } from '../store/tables';

/** `none` records the server's word that no edition is active. */
export const outlineSnapshot = defineSnapshot<Outline | 'none'>('outline');
export const textsSnapshot = defineSnapshot<Texts>('texts');

const timetables = new WeakMap<Outline, Timetable>();

export function timetableFor(outline: Outline): Timetable {
  const timetable = timetables.get(outline) ?? new Timetable(outline);
  timetables.set(outline, timetable);
  return timetable;
}

/** The stored programme, which is in memory before any screen draws. */
export function timetableOf(store: Store): Timetable | undefined {
  const outline = store.peek(outlineSnapshot);
  return outline && outline !== 'none' ? timetableFor(outline) : undefined;
}
