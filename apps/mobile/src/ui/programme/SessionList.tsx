import type { Entry } from '@conference/domain/programme/timetable';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useMemo, useState } from 'react';
import { useRuntime } from '../../data/runtime-context';
import { Text } from '../Text';
import { GUTTER, themedStyles } from '../theme';
import { SessionRow, type SessionRowProps } from './SessionRow';

/** A string is a heading. */
export type ListItem = string | Entry;

export function underHeadings(entries: readonly Entry[], headingOf: (entry: Entry) => string): ListItem[] {
  const items: ListItem[] = [];
  let last: string | undefined;
  for (const entry of entries) {
    const heading = headingOf(entry);
    if (heading !== last) items.push((last = heading));
    items.push(entry);
  }
  return items;
}

const useStyles = themedStyles((theme) => ({
  heading: {
    backgroundColor: theme.band,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    fontVariant: ['tabular-nums'],
  },
}));

const typeOf = (item: ListItem): string => typeof item;
const FREE_SCROLL = { disabled: true };

interface Props {
  items: ListItem[];
  flags?: ReadonlyMap<Entry, SessionRowProps['flag']>;
  header?: ReactElement | null;
  ref?: Ref<FlashListRef<ListItem>>;
}

export function SessionList({ items, flags, header, ref }: Props): ReactElement {
  const styles = useStyles();
  const { sync } = useRuntime();
  const [refreshing, setRefreshing] = useState(false);
  const headings = useMemo(
    () => items.flatMap((item, index) => (typeof item === 'string' ? index : [])),
    [items],
  );
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      typeof item === 'string' ? (
        <Text level="caption" strong role="heading" aria-level={2} style={styles.heading}>
          {item}
        </Text>
      ) : (
        <SessionRow entry={item} flag={flags?.get(item)} />
      ),
    [styles, flags],
  );
  function refresh(): void {
    setRefreshing(true);
    void sync.runAll().then(() => setRefreshing(false));
  }
  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      getItemType={typeOf}
      stickyHeaderIndices={headings}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FREE_SCROLL}
      drawDistance={120}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}
