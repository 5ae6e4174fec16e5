import { useMemo } from 'react';
import { useRows, useStored } from '../store/hooks';
import { DEVICE } from '../store/tables';
import { type Account, accounts, activeAccount } from './account';

export function useActiveAccount(): Account | undefined {
  return useStored(activeAccount);
}

/** By name, so that switching does not move the rows under a finger. */
export function useAccounts(): Account[] {
  const rows = useRows(accounts, DEVICE);
  return useMemo(() => [...rows.values()].sort((a, b) => a.displayName.localeCompare(b.displayName)), [rows]);
}
