import { Box, UnstyledButton } from '@mantine/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { SearchX } from 'lucide-react';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useMessages } from '../data/language';
import classes from './DataTable.module.css';
import { EmptyState } from './EmptyState';
import { messages } from './messages';

export interface Column<Item> {
  header: string;
  /** A grid track, such as `8rem` or `minmax(12rem, 2fr)`. */
  width: string;
  cell: (item: Item) => ReactNode;
}

interface Props<Item> {
  label: string;
  items: readonly Item[];
  /** With `onOpen`, the first column is the row's button. */
  columns: Column<Item>[];
  keyOf: (item: Item) => string;
  onOpen?: (item: Item) => void;
  /** Called when the last row comes into view, for a list that the server gives in pages. */
  onEndReached?: () => void;
  height?: string;
}

/** Draws only the rows in view, so its cost does not grow with the list. */
export function DataTable<Item>(props: Props<Item>): ReactElement {
  const { label, items, columns, keyOf, onOpen, onEndReached, height = 'calc(100dvh - 19rem)' } = props;
  const t = useMessages(messages);
  const scroller = useRef<HTMLDivElement>(null);
  const virtualiser = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => 45,
    overscan: 8,
  });
  const rows = virtualiser.getVirtualItems();
  const atEnd = rows.at(-1)?.index === items.length - 1;
  useEffect(() => void (atEnd && onEndReached?.()), [atEnd, onEndReached]);

  if (items.length === 0) return <EmptyState icon={SearchX} title={t('noMatches')} />;
  return (
    <Box
      ref={scroller}
      role="table"
      aria-label={label}
      aria-rowcount={items.length + 1}
      tabIndex={0}
      className={classes.table}
      __vars={{ '--columns': columns.map(({ width }) => width).join(' '), '--table-height': height }}
    >
      <div role="rowgroup" className={classes.head}>
        <div role="row" aria-rowindex={1} className={classes.row}>
          {columns.map(({ header }) => (
            <div role="columnheader" key={header}>
              {header}
            </div>
          ))}
        </div>
      </div>
      <div role="rowgroup" className={classes.body} style={{ height: virtualiser.getTotalSize() }}>
        {rows.map(({ index, start }) => {
          const item = items[index] as Item;
          return (
            <div
              role="row"
              key={keyOf(item)}
              aria-rowindex={index + 2}
              data-index={index}
              ref={virtualiser.measureElement}
              className={classes.row}
              style={{ transform: `translateY(${start}px)` }}
            >
              {columns.map(({ header, cell }, column) => (
                <div role="cell" key={header} className={classes.cell}>
                  {onOpen && column === 0 ? (
                    <UnstyledButton className={classes.opener} onClick={() => onOpen(item)}>
                      {cell(item)}
                    </UnstyledButton>
                  ) : (
                    cell(item)
                  )}
                </div>
              ))}
            </div>
          );
        })}
      </div>
    </Box>
  );
}
