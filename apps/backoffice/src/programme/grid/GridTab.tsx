import type { DraftSession } from '@conference/api/admin/programme';
import { wallClock } from '@conference/domain/time/zone';
import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useEdition } from '../../data/edition';
import { useMessages } from '../../data/language';
import { useFormats } from '../../ui/formats';
import { Status } from '../../ui/Status';
import type { IndexedDraft } from '../draft';
import { messages } from '../messages';
import { NoSessions } from '../NoSessions';
import { SessionDialog } from '../SessionDialog';
import { Toolbar } from '../Toolbar';
import { DayGrid } from './DayGrid';

export function GridTab({ draft }: { draft: IndexedDraft }): ReactElement {
  const t = useMessages(messages);
  const { timezone } = useEdition();
  const formats = useFormats(timezone);
  const [chosen, setChosen] = useState(() => wallClock(Date.now(), timezone).date);
  const [open, setOpen] = useState<DraftSession | 'new'>();
  const date = draft.days.includes(chosen) ? chosen : draft.days[0];
  const clashing = draft.entries.filter(
    ({ day, session }) => day === date && draft.clashes.has(session.id),
  ).length;
  return (
    <>
      <Toolbar addLabel={t('addSession')} onAdd={() => setOpen('new')}>
        {draft.days.map((day) => (
          <Button
            key={day}
            variant={day === date ? 'filled' : 'default'}
            aria-pressed={day === date}
            onClick={() => setChosen(day)}
          >
            {formats.day(day)}
          </Button>
        ))}
        {clashing > 0 && <Status tone="danger">{t('clashCount', { count: clashing })}</Status>}
      </Toolbar>
      {date ? <DayGrid key={date} draft={draft} date={date} onOpen={setOpen} /> : <NoSessions />}
      {open && <SessionDialog draft={draft} subject={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
