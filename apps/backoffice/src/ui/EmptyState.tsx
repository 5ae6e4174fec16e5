import { Group, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import classes from './ui.module.css';

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, text, children }: Props): ReactElement {
  return (
    <Stack align="center" gap="xs" py="3rem" ta="center">
      <div className={classes.station}>
        <Icon size={28} />
      </div>
      <Title order={2} mt="xs">
        {title}
      </Title>
      {text && (
        <Text c="dimmed" size="sm" maw="30rem">
          {text}
        </Text>
      )}
      <Group mt="xs" gap="xs" justify="center">
        {children}
      </Group>
    </Stack>
  );
}
