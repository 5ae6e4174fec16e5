import { createContext, use } from 'react';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('Screens need a RuntimeContext above them');
  return runtime;
}
