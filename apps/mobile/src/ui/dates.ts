import type { Entry } from '@conference/domain/programme/timetable';
import { language } from '../data/language';

const labels = new Map<string, string>();

/** `2027-01-06` as "Wed 6 Jan". The date is already the venue's, so no zone plays a part. */
export function dayLabel(date: string): string {
  const label =
    labels.get(date) ??
    new Date(`${date}T12:00:00Z`)
      .toLocaleDateString(language === 'en' ? 'en-GB' : language, {
        weekday: 'short',
        day: 'numeric',
        month: 'short',
        timeZone: 'UTC',
      })
      .replace(',', '');
  labels.set(date, label);
  return label;
}

export function timeRange({ from, to }: Pick<Entry, 'from' | 'to'>): string {
  return `${from.time}–${to.date === from.date ? '' : `${dayLabel(to.date)} `}${to.time}`;
}
