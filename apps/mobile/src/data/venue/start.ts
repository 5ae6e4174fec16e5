import type { Runtime } from '../runtime';

export function startVenue(_runtime: Runtime): () => void {
  return () => undefined;
}
