import { Box } from '@mantine/core';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import classes from './ui.module.css';

const ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
export type Tone = keyof typeof ICONS;

interface Props {
  tone?: Tone;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone = 'accent', action, children }: Props): ReactElement {
  const Icon = ICONS[tone];
  return (
    <Box className={classes.notice} __vars={{ '--tone': `var(--${tone})` }}>
      <Icon size={20} color="var(--tone)" />
      <Box flex="1 1 12rem" role={tone === 'danger' ? 'alert' : 'status'}>
        {children}
      </Box>
      {action}
    </Box>
  );
}
