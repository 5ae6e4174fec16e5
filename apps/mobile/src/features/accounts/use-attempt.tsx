import { wrongCode } from '@conference/api/accounts';
import { Unreachable } from '@conference/api/client';
import { isRefusal, rateLimited } from '@conference/api/problem';
import { type ReactNode, useState } from 'react';
import { TooManyAccounts } from '../../data/accounts/sign-in';
import { Text } from '../../ui/Text';
import { t } from './messages';

function explain(error: unknown): string {
  if (isRefusal(error, wrongCode)) return t('wrongCode');
  if (isRefusal(error, rateLimited)) return t('rateLimited');
  if (error instanceof TooManyAccounts) return t('full');
  return error instanceof Unreachable ? t('unreachable') : t('failed');
}

interface Attempt {
  busy: boolean;
  failure: ReactNode;
  attempt(work: () => Promise<void>): Promise<void>;
}

/** Runs one step of signing in, and says why it failed. */
export function useAttempt(): Attempt {
  const [{ busy, message }, setState] = useState({ busy: false, message: '' });
  return {
    busy,
    failure: message ? (
      <Text tone="danger" role="alert">
        {message}
      </Text>
    ) : null,
    async attempt(work) {
      if (busy) return;
      setState({ busy: true, message: '' });
      setState({ busy: false, message: await work().then(() => '', explain) });
    },
  };
}
