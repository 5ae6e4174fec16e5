import type { ReactElement } from 'react';
import { useMessages } from '../data/language';
import { ConfirmButton } from '../ui/ConfirmButton';
import { messages } from './messages';

interface Props {
  name: string;
  effect: string;
  remove: () => Promise<unknown>;
  onRemoved: () => void;
}

export function RemoveButton({ name, effect, remove, onRemoved }: Props): ReactElement {
  const t = useMessages(messages);
  return (
    <ConfirmButton
      label={t('remove')}
      question={t('removeTitle', { name })}
      effects={[effect, t('removeLater')]}
      done={t('removedFromDraft')}
      act={remove}
      onDone={onRemoved}
    />
  );
}
