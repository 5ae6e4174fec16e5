import { Group, Loader, Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../data/language';
import { messages } from './messages';

/** Progress for work of unknown length: the step in hand, and how long it has run. */
export function Working({ label }: { label: string }): ReactElement {
  const t = useMessages(messages);
  const [seconds, setSeconds] = useState(0);
  useInterval(() => setSeconds((passed) => passed + 1), 1000, { autoInvoke: true });
  return (
    <Group gap="sm">
      <Loader size="sm" color="var(--accent)" />
      <Text size="sm" role="status">
        {label}
      </Text>
      <Text size="sm" c="dimmed">
        {seconds > 0 && t('seconds', { seconds })}
      </Text>
    </Group>
  );
}
