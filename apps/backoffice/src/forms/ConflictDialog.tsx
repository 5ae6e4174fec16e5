import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useMessages } from '../data/language';
import { Dialog } from '../ui/Dialog';
import { Row, Rows } from '../ui/Rows';
import { messages } from './messages';
import type { Conflict } from './use-record-form';

export function ConflictDialog({ conflict }: { conflict: Conflict }): ReactElement {
  const t = useMessages(messages);
  return (
    <Dialog title={t('conflictTitle')} size="lg" onClose={conflict.dismiss}>
      <Stack>
        <Text>{t('conflictText')}</Text>
        <Rows>
          {conflict.changes.map(({ label, theirs, mine }) => (
            <Row key={label} title={label}>
              <Text inherit lineClamp={6}>
                {t('theirs', { value: theirs || '—' })}
              </Text>
              {mine !== undefined && (
                <Text inherit lineClamp={6} c="var(--warning)">
                  {t('mine', { value: mine || '—' })}
                </Text>
              )}
            </Row>
          ))}
        </Rows>
        <Group gap="xs">
          <Button onClick={conflict.keepMine}>{t('keepMine')}</Button>
          <Button variant="default" onClick={conflict.takeTheirs}>
            {t('takeTheirs')}
          </Button>
          <Button variant="default" onClick={conflict.dismiss} data-autofocus>
            {t('keepEditing')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
