import type { MessageKey, Translate } from '@conference/domain/messages';
import * as v from 'valibot';
import type { messages } from './messages';

type Key = MessageKey<typeof messages>;

/** Schemas word their errors in English, for the API's callers. `#` stands for a number. */
const KEY_BY_WORDING: Record<string, Key> = {
  'Is required': 'required',
  'Needs at least # characters': 'tooShort',
  'Allows at most # characters': 'tooLong',
  'Allows at most # entries': 'tooMany',
  'Allows at most # days': 'tooManyDays',
  'Holds characters that cannot be stored': 'unstorable',
  'Is not an e-mail address': 'notEmail',
  'Needs the digits from the e-mail': 'notCode',
  'Needs a date as YYYY-MM-DD': 'notDate',
  'Is not a real date': 'notDate',
  'Needs a date and time with an offset': 'notInstant',
  'Is before the start': 'beforeStart',
  'Needs a time zone such as Europe/Madrid': 'notZone',
  'Needs a colour such as ##b#cad': 'notColour',
  'No longer exists': 'gone',
};

export function translateFieldError(wording: string, t: Translate<Key>): string {
  const limit = /\d+/.exec(wording)?.[0] ?? '';
  return t(KEY_BY_WORDING[wording.replace(/\d+/g, '#')] ?? 'notValid', { limit });
}

/** The first error of each field, as the server would report it. */
export function fieldErrors(schema: v.GenericSchema, values: unknown): Record<string, string> {
  const { issues = [] } = v.safeParse(schema, values);
  return Object.fromEntries(issues.toReversed().map((issue) => [v.getDotPath(issue) ?? '', issue.message]));
}
