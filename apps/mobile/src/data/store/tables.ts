/** Owns what belongs to no account: organiser content and the device's settings. */
export const DEVICE = 'device';

/** Small records, all in memory from start-up. Each has an owner (an account's id, or `DEVICE`) and a key. */
export interface Table<Value> {
  table: string;
  /** Never set. It carries the type. */
  value?: Value;
}

/** One large value per owner, written whole and read when first needed. */
export interface Snapshot<Value> {
  snapshot: string;
  value?: Value;
}

export function defineTable<Value>(table: string): Table<Value> {
  return { table };
}

export function defineSnapshot<Value>(snapshot: string): Snapshot<Value> {
  return { snapshot };
}

export interface Change {
  table: string;
  owner: string;
  key: string;
  /** Undefined removes the record. */
  value: unknown;
}

export function put<Value>(
  { table }: Table<Value>,
  owner: string,
  key: string,
  value: NoInfer<Value>,
): Change {
  return { table, owner, key, value };
}

export function remove({ table }: Table<unknown>, owner: string, key: string): Change {
  return { table, owner, key, value: undefined };
}
