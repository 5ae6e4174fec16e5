import type { SessionText, SpeakerText } from '@conference/domain/programme/records';
import type { Timetable } from '@conference/domain/programme/timetable';
import { useMemo } from 'react';
import { useSnapshot, useStored } from '../store/hooks';
import { outlineSnapshot, textsSnapshot, timetableOf } from './programme';

export function useTimetable(): Timetable | undefined {
  return useStored(timetableOf);
}

/** True when the server has said that no edition is active, as opposed to not having answered yet. */
export function useNoEdition(): boolean {
  return useStored((store) => store.peek(outlineSnapshot) === 'none');
}

export function useSessionText(id: string): SessionText | undefined {
  const texts = useSnapshot(textsSnapshot);
  return useMemo(() => texts?.sessions.find((text) => text.id === id), [texts, id]);
}

export function useSpeakerText(id: string): SpeakerText | undefined {
  const texts = useSnapshot(textsSnapshot);
  return useMemo(() => texts?.speakers.find((text) => text.id === id), [texts, id]);
}
