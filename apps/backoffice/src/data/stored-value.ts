import { useSyncExternalStore } from 'react';

export interface StoredValue {
  get: () => string | null;
  set: (value: string | null) => void;
  use: () => string | null;
}

/** A text kept in the browser, which components follow. */
export function storedValue(storage: Storage, name: string): StoredValue {
  const key = `backoffice.${name}`;
  const listeners = new Set<() => void>();
  const get = (): string | null => storage.getItem(key);

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  function set(value: string | null): void {
    if (value === null) storage.removeItem(key);
    else storage.setItem(key, value);
    for (const listener of listeners) listener();
  }
  function useValue(): string | null {
    return useSyncExternalStore(subscribe, get);
  }
  return { get, set, use: useValue };
}
