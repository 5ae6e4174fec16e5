import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Flag } from 'lucide-react';
import type { ReactElement } from 'react';
import { useMessages } from '../data/language';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { messages } from './messages';
import { NewEditionDialog } from './NewEditionDialog';

export default function FirstEdition(): ReactElement {
  const t = useMessages(messages);
  const [creating, { open, close }] = useDisclosure();
  return (
    <Page title={t('welcome')}>
      <EmptyState icon={Flag} title={t('noEdition')} text={t('noEditionText')}>
        <Button onClick={open}>{t('createFirst')}</Button>
      </EmptyState>
      {creating && <NewEditionDialog onClose={close} />}
    </Page>
  );
}
