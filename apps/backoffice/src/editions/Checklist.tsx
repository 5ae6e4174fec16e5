import { getChecklist } from '@conference/api/admin/editions';
import { CHECKLIST_STEPS, type ChecklistStep } from '@conference/domain/organising/checklist';
import { Anchor, Box, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../data/api';
import { useEditionParams } from '../data/edition';
import { useMessages } from '../data/language';
import { Loaded } from '../ui/Loaded';
import { Status } from '../ui/Status';
import classes from './Checklist.module.css';
import { messages } from './messages';

const WHERE: Record<ChecklistStep, string> = {
  venueName: '/edition?tab=details',
  privacyNotice: '/edition?tab=documents',
  terms: '/edition?tab=documents',
  accessibilityStatement: '/edition?tab=documents',
  sessions: '/programme',
  published: '/programme',
  roomsPlaced: '/venue',
  slots: '/meetings',
  networking: '/people',
};

function Stop({ step, done }: { step: ChecklistStep; done: boolean }): ReactElement {
  const t = useMessages(messages);
  return (
    <li className={classes.stop}>
      <Box className={classes.mark} mod={{ done }}>
        {done && <Check size={16} strokeWidth={3} />}
      </Box>
      <Box flex={1} py={6}>
        <Anchor component={Link} to={WHERE[step]} fw={600} size="sm" c={done ? 'var(--ink)' : undefined}>
          {t(`${step}Step`)}
        </Anchor>
        <Text size="xs" c="dimmed">
          {t(`${step}Why`)}
        </Text>
      </Box>
      <Status tone={done ? 'success' : 'warning'}>{done ? t('done') : t('toDo')}</Status>
    </li>
  );
}

export function Checklist(): ReactElement {
  const t = useMessages(messages);
  const checklist = useRead(getChecklist, { params: useEditionParams() }, { staleTime: 0 });
  return (
    <Loaded query={checklist}>
      {({ missing }) => (
        <>
          <Text size="sm" mb="xs">
            {missing.length === 0 ? t('allDone') : t('stepsLeft', { count: missing.length })}
          </Text>
          <ol className={classes.line}>
            {CHECKLIST_STEPS.map((step) => (
              <Stop key={step} step={step} done={!missing.includes(step)} />
            ))}
          </ol>
        </>
      )}
    </Loaded>
  );
}
