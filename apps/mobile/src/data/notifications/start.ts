import type { Runtime } from '../runtime';

export function startNotifications(_runtime: Runtime): () => void {
  return () => undefined;
}
