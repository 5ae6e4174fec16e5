import { Button, Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

export function Toolbar({ addLabel, onAdd, children }: Props): ReactElement {
  return (
    <Group gap="sm" mb="sm">
      {children}
      <Button variant="default" ml="auto" leftSection={<Plus size={18} />} onClick={onAdd}>
        {addLabel}
      </Button>
    </Group>
  );
}
