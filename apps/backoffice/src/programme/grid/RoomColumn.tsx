import { Box } from '@mantine/core';
import { type ComponentProps, type CSSProperties, type ReactElement, useMemo } from 'react';
import { useEdition } from '../../data/edition';
import { useMessages } from '../../data/language';
import { useFormats } from '../../ui/formats';
import { Status } from '../../ui/Status';
import type { Entry, IndexedDraft } from '../draft';
import { messages } from '../messages';
import classes from './Grid.module.css';
import { type DayLayout, type GridColumn, pixelsFor, placeInLanes } from './layout';
import type { Move } from './use-move';

interface Props {
  draft: IndexedDraft;
  day: DayLayout;
  column: GridColumn;
  style: CSSProperties;
  move: Move | undefined;
  hintId: string;
  handlersFor: (entry: Entry) => ComponentProps<'button'>;
}

export function RoomColumn({ draft, day, column, style, move, hintId, handlersFor }: Props): ReactElement {
  const t = useMessages(messages);
  const { time } = useFormats(useEdition().timezone);
  const blocks = useMemo(() => placeInLanes(column.entries), [column]);
  const name = draft.names.get(column.roomId) ?? t('noRoom');
  const hidden = column.entries.length - blocks.length;

  function extent(entry: Entry, startMs = entry.startMs): CSSProperties {
    return { top: pixelsFor(startMs - day.startMs) + 1, height: pixelsFor(entry.endMs - entry.startMs) - 1 };
  }

  return (
    <div className={classes.column} style={style} role="group" aria-label={name}>
      <div className={classes.room} title={name}>
        {hidden > 0 && <Status tone="danger">{`${t('notShown', { total: hidden })} `}</Status>}
        {name}
      </div>
      <div className={classes.track}>
        {blocks.map(({ entry, lane, lanes }) => {
          const { id, title, start, end, cancelled } = entry.session;
          const clash = draft.clashes.get(id);
          const note = cancelled ? 'cancelled' : clash;
          return (
            <Box
              component="button"
              type="button"
              key={id}
              title={title}
              data-session={id}
              className={classes.block}
              mod={{ clash, cancelled, moving: move?.entry === entry }}
              style={{
                ...extent(entry),
                left: `calc(${(100 * lane) / lanes}% + 2px)`,
                width: `calc(${100 / lanes}% - 4px)`,
              }}
              aria-describedby={hintId}
              {...handlersFor(entry)}
            >
              <span>
                {lanes > 1 ? time(start) : `${time(start)}–${time(end)}`}{' '}
                {note && <Status tone="danger">{t(note)}</Status>}
              </span>
              <b>{title}</b>
            </Box>
          );
        })}
        {move && day.columns[move.column] === column && (
          <div
            aria-hidden
            ref={(ghost) => ghost?.scrollIntoView({ block: 'nearest', inline: 'nearest' })}
            className={`${classes.block} ${classes.ghost}`}
            style={extent(move.entry, move.startMs)}
          >
            {time(move.session.start)}–{time(move.session.end)}
            <b>{move.session.title}</b>
          </div>
        )}
      </div>
    </div>
  );
}
