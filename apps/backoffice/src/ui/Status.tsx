import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Tone } from './Notice';

/** A state in a word or two. Colour is never its only signal. */
export function Status({ tone, children }: { tone: Tone | 'muted'; children: string }): ReactElement {
  return (
    <Text span size="xs" fw={600} c={`var(--${tone})`} textWrap="nowrap">
      {children}
    </Text>
  );
}
