import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useAction } from '../data/use-action';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  label: string;
  question: string;
  effects: string[];
  done: string;
  act: () => Promise<unknown>;
  onDone?: () => void;
}

/** A destructive act that first says what it will affect. */
export function ConfirmButton({ label, question, effects, done, act, onDone }: Props): ReactElement {
  const [asking, { open, close }] = useDisclosure();
  const action = useAction(act, { done });
  return (
    <>
      <Button variant="subtle" color="red" c="var(--danger)" ml="auto" onClick={open}>
        {label}
      </Button>
      {asking && (
        <ConfirmDialog
          title={question}
          effects={effects}
          confirmLabel={label}
          destructive
          busy={action.isPending}
          onConfirm={() => action.mutate(undefined, { onSuccess: onDone, onSettled: close })}
          onClose={close}
        />
      )}
    </>
  );
}
