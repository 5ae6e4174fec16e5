import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useMessages } from '../data/language';
import { useAction } from '../data/use-action';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { messages } from './messages';

interface Props {
  name: string;
  effect: string;
  remove: () => Promise<unknown>;
  onRemoved: () => void;
}

export function RemoveButton({ name, effect, remove, onRemoved }: Props): ReactElement {
  const t = useMessages(messages);
  const [asking, { open, close }] = useDisclosure();
  const removal = useAction(remove, { done: t('removedFromDraft') });
  return (
    <>
      <Button variant="subtle" color="red" c="var(--danger)" ml="auto" onClick={open}>
        {t('remove')}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t('removeTitle', { name })}
          effects={[effect, t('removeLater')]}
          confirmLabel={t('remove')}
          destructive
          busy={removal.isPending}
          onConfirm={() => removal.mutate(undefined, { onSuccess: onRemoved, onError: close })}
          onClose={close}
        />
      )}
    </>
  );
}
