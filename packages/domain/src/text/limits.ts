import * as v from 'valibot';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL refuses NUL, and half of a surrogate pair has no UTF-8 form. */
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

/** Text that a person typed: normalised to NFC, trimmed, and limited in code points. */
export function typedText(min: number, max: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.regex(STORABLE, 'Holds characters that cannot be stored'),
    v.normalize('NFC'),
    v.trim(),
    v.minCodePoints(min, min === 1 ? 'Is required' : `Needs at least ${min} characters`),
    v.maxCodePoints(max, `Allows at most ${max} characters`),
  );
}
