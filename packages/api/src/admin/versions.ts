import * as v from 'valibot';
import { problem } from '../problem';

/** Names the state in which a record was read. A change sends it back, so that no other change is lost unseen. */
export const Version = v.pipe(v.string(), v.maxLength(64));

export const editedMeanwhile = problem(
  409,
  'edited_meanwhile',
  'Someone else changed this after you read it. Read it again.',
);
