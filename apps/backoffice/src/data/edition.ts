import { type EditionRecord, listEditions } from '@conference/api/admin/editions';
import { createContext, use } from 'react';
import { useRead } from './api';
import { storedValue } from './stored-value';

export const chosenEditionId = storedValue(sessionStorage, 'edition');

/** The edition that the organiser chose in this tab, or else the active one, or else the latest. */
export function useChosenEdition(): EditionRecord | undefined {
  const { data: editions = [] } = useRead(listEditions);
  const id = chosenEditionId.use();
  return (
    editions.find((edition) => edition.id === id) ?? editions.find(({ active }) => active) ?? editions[0]
  );
}

export const EditionContext = createContext<EditionRecord | undefined>(undefined);

/** The edition that a page works on. Such pages are shown only once there is one, and start afresh on a switch. */
export function useEdition(): EditionRecord {
  const edition = use(EditionContext);
  if (!edition) throw new Error('This page is not marked `ofEdition`');
  return edition;
}

/** The `params` of a call about that edition. */
export function useEditionParams(): { editionId: string } {
  return { editionId: useEdition().id };
}
