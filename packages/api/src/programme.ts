import { Edition, Room, Session, Speaker } from '@conference/domain/programme/records';
import { OutlineUpdate, TextsUpdate } from '@conference/domain/programme/release';
import { Id } from '@conference/domain/schema';
import * as v from 'valibot';
import { endpoint } from './endpoint';
import { problem } from './problem';

export const noActiveEdition = problem(404, 'no_active_edition', 'The next edition will be announced soon');

const publicRead = { method: 'GET', caller: 'anyone' } as const;

/** The release that the device holds. One that is unknown, or of another edition, gets the whole part. */
const Since = v.object({ since: v.optional(Id) });

export const getActiveEdition = endpoint({
  ...publicRead,
  path: '/editions/active',
  summary: 'Read the active edition',
  output: Edition,
  errors: [noActiveEdition],
});

export const listSessions = endpoint({
  ...publicRead,
  path: '/sessions',
  summary: 'List the published sessions by start time',
  output: v.array(Session),
});

export const listRooms = endpoint({
  ...publicRead,
  path: '/rooms',
  summary: 'List the rooms, stands and services',
  output: v.array(Room),
});

export const listSpeakers = endpoint({
  ...publicRead,
  path: '/speakers',
  summary: 'List the speakers',
  output: v.array(Speaker),
});

export const getOutline = endpoint({
  ...publicRead,
  path: '/programme/outline',
  summary: 'Read what lists show of the current release, whole or as a difference',
  query: Since,
  output: OutlineUpdate,
  errors: [noActiveEdition],
});

export const getTexts = endpoint({
  ...publicRead,
  path: '/programme/texts',
  summary: 'Read the descriptions and biographies of the current release, whole or as a difference',
  query: Since,
  output: TextsUpdate,
  errors: [noActiveEdition],
});
