import { Modal } from '@mantine/core';
import { type KeyboardEvent, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useMessages } from '../data/language';
import { messages } from './messages';

interface Props {
  title: string;
  /** Without it the dialog cannot be dismissed. */
  onClose?: () => void;
  size?: 'md' | 'lg' | 'xl';
  children: ReactNode;
}

/** Open for as long as it is mounted. Dialogs may nest: Escape closes the one that has the focus. */
export function Dialog({ title, onClose, size = 'md', children }: Props): ReactElement {
  const t = useMessages(messages);
  const [opener] = useState(document.activeElement);
  useEffect(() => () => (opener as HTMLElement | null)?.focus(), [opener]);

  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    // Mantine marks a field whose open list takes the key for itself.
    if ((event.target as HTMLElement).dataset.mantineStopPropagation !== 'true') onClose?.();
  }

  return (
    <Modal.Root
      opened
      size={size}
      onClose={() => onClose?.()}
      closeOnEscape={false}
      returnFocus={false}
      transitionProps={{ duration: 0 }}
      portalProps={{ reuseTargetNode: false }}
      onKeyDown={closeOnEscape}
    >
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Header role="none">
          <Modal.Title>{title}</Modal.Title>
          {onClose && <Modal.CloseButton aria-label={t('close')} />}
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
