import type { Runtime } from '../runtime';

export function startMeetings(_runtime: Runtime): () => void {
  return () => undefined;
}
