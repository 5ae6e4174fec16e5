import { Refusal } from '@conference/api/problem';
import { useMessages } from './language';
import { messages } from './messages';

/** An area's own translations of the server's refusals, by code. */
export type Refusals = Record<string, string>;

export function useExplanation(refusals: Refusals = {}): (error: unknown) => string {
  const t = useMessages(messages);
  const known: Refusals = {
    invalid: t('invalid'),
    unauthorised: t('unauthorised'),
    not_found: t('notFound'),
    too_large: t('tooLarge'),
    rate_limited: t('rateLimited'),
    edited_meanwhile: t('editedMeanwhile'),
    ...refusals,
  };
  return (error) => (error instanceof Refusal ? (known[error.code] ?? error.message) : t('unreachable'));
}
