import { listEditions } from '@conference/api/admin/editions';
import { Button } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { lazy, type ReactElement, Suspense } from 'react';
import { useRead } from '../data/api';
import { EditionContext, useChosenEdition } from '../data/edition';
import { useMessages } from '../data/language';
import { EmptyState } from '../ui/EmptyState';
import { Loaded, Loading } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { messages } from './messages';
import type { PageEntry } from './pages';

const FirstEdition = lazy(() => import('../editions/FirstEdition'));

function OfEdition({ children }: { children: ReactElement }): ReactElement {
  const editions = useRead(listEditions);
  const edition = useChosenEdition();
  if (!edition) return <Loaded query={editions}>{() => <FirstEdition />}</Loaded>;
  return (
    <EditionContext key={edition.id} value={edition}>
      {children}
    </EditionContext>
  );
}

export function PageFrame({ page: { Component, ofEdition } }: { page: PageEntry }): ReactElement {
  const content = <Component />;
  return <Suspense fallback={<Loading />}>{ofEdition ? <OfEdition>{content}</OfEdition> : content}</Suspense>;
}

/** Mostly met when a page's code cannot be fetched: offline, or after the server was updated. */
export function PageFailure(): ReactElement {
  const t = useMessages(messages);
  return (
    <Page title={t('pageFailed')}>
      <EmptyState icon={CircleAlert} title={t('pageFailedText')}>
        <Button onClick={() => location.reload()}>{t('reload')}</Button>
      </EmptyState>
    </Page>
  );
}
