import { storedValue } from './stored-value';

/** Kept for one browser tab, so that a shared desk computer forgets it. */
export const token = storedValue(sessionStorage, 'token');

/** Outlives an expired token: the pages stay mounted, with what was typed, while their organiser signs in again. */
export const signedInEmail = storedValue(sessionStorage, 'email');
