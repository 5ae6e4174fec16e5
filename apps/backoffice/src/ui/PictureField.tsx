import { Avatar, Button, FileButton, Group, Input } from '@mantine/core';
import { Image } from 'lucide-react';
import type { ReactElement } from 'react';
import { useExplanation } from '../data/failures';
import { useMessages } from '../data/language';
import { useMutation } from '@tanstack/react-query';
import { refreshAll } from '../data/api';
import { messages } from './messages';

interface Props {
  label: string;
  url: string | null;
  round?: boolean;
  /** Stores the picture, or removes it when given none. */
  save: (file: File | null) => Promise<unknown>;
}

export function PictureField({ label, url, round, save }: Props): ReactElement {
  const t = useMessages(messages);
  const explain = useExplanation({ not_a_picture: t('notAPicture') });
  const { mutate, isPending, error } = useMutation({ mutationFn: save, onSuccess: refreshAll });
  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      description={t('pictureHint')}
      error={error && explain(error)}
    >
      <Group gap="xs" my={6} role="group" aria-label={label}>
        <Avatar
          src={url}
          alt={url ? label : undefined}
          size={56}
          radius={round ? '50%' : 6}
          styles={{ image: { objectFit: round ? 'cover' : 'contain' } }}
        >
          <Image />
        </Avatar>
        <FileButton accept="image/png,image/jpeg,image/webp" onChange={(file) => file && mutate(file)}>
          {(props) => (
            <Button {...props} variant="default" loading={isPending}>
              {t('choosePicture')}
            </Button>
          )}
        </FileButton>
        {url && (
          <Button variant="subtle" onClick={() => mutate(null)}>
            {t('removePicture')}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
