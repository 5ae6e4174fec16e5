import type { ReactElement } from 'react';
import { messages } from '../app/messages';
import { useMessages } from '../data/language';
import { Page } from '../ui/Page';

export default function AuditPage(): ReactElement {
  const t = useMessages(messages);
  return <Page title={t('log')}>{null}</Page>;
}
