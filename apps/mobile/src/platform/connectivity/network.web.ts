import type { WatchNetwork } from './types';

// NetInfo's web build listens to `navigator.connection` where there is one, and so misses these two events.
export const watchNetwork: WatchNetwork = (listener) => {
  const stop = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: stop.signal });
  }
  listener(navigator.onLine);
  return () => stop.abort();
};
