import { Group, Text } from '@mantine/core';
import { GitCommitHorizontal } from 'lucide-react';
import type { ReactElement } from 'react';
import { useMessages } from '../data/language';
import { messages } from './messages';

export function Brand(): ReactElement {
  const t = useMessages(messages);
  return (
    <Group gap="xs" px={6} wrap="nowrap">
      <GitCommitHorizontal size={32} />
      <Text fw={600} size="xl">
        {t('product')}
      </Text>
    </Group>
  );
}
