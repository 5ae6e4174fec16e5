import { useEffect, useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime-context';
import type { Store } from './store';
import { DEVICE, type Snapshot, type Table } from './tables';

/** Draws again when the selected value changes. `select` must give the same value while nothing has changed. */
export function useStored<Value>(select: (store: Store) => Value): Value {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, () => select(store));
}

export function useRows<Value>(table: Table<Value>, owner: string): ReadonlyMap<string, Value> {
  return useStored((store) => store.rows(table, owner));
}

/** Undefined while it is read from disk, and null when nothing is stored. */
export function useSnapshot<Value>(
  snapshot: Snapshot<Value>,
  owner: string = DEVICE,
): Value | null | undefined {
  const { store } = useRuntime();
  useEffect(() => void store.load(snapshot, owner), [store, snapshot, owner]);
  return useStored(() => store.peek(snapshot, owner));
}
