import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';
import { hasUnsavedText } from './unsaved';

/** Asks before a link, a reload or a closed tab takes typed text with it. A router allows one of these. */
export function LeaveGuard(): ReactElement | null {
  const blocker = useBlocker(hasUnsavedText);
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedText()) event.preventDefault();
  });
  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={() => blocker.proceed()} onKeep={() => blocker.reset()} />;
}
