import type { ReactElement } from 'react';
import { useMessages } from '../data/language';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { messages } from './messages';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: Props): ReactElement {
  const t = useMessages(messages);
  return (
    <ConfirmDialog
      title={t('discardTitle')}
      effects={[t('discardEffect')]}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      destructive
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
