import { blanksIn, type EditionDocuments } from './edition-input';

export const CHECKLIST_STEPS = [
  'venueName',
  'privacyNotice',
  'terms',
  'accessibilityStatement',
  'sessions',
  'published',
  'roomsPlaced',
  'slots',
  'networking',
] as const;
export type ChecklistStep = (typeof CHECKLIST_STEPS)[number];

export interface EditionFacts {
  venueName: string;
  documents: EditionDocuments;
  sessions: number;
  published: boolean;
  rooms: number;
  unplacedRooms: number;
  slots: number;
  networkingChosen: boolean;
}

function isWritten(document: string): boolean {
  return document !== '' && blanksIn(document).length === 0;
}

/** What an edition still lacks, in the order in which an organiser would supply it. */
export function missingSteps(facts: EditionFacts): ChecklistStep[] {
  const done: Record<ChecklistStep, boolean> = {
    venueName: facts.venueName !== '',
    privacyNotice: isWritten(facts.documents.privacyNotice),
    terms: isWritten(facts.documents.terms),
    accessibilityStatement: isWritten(facts.documents.accessibilityStatement),
    sessions: facts.sessions > 0,
    published: facts.published,
    roomsPlaced: facts.rooms > 0 && facts.unplacedRooms === 0,
    slots: facts.slots > 0,
    networking: facts.networkingChosen,
  };
  return CHECKLIST_STEPS.filter((step) => !done[step]);
}
