import { language } from '../data/language';
import { outlineSnapshot } from '../data/programme/programme';
import { syncOutline } from '../data/programme/sync';
import { createRuntime, type Runtime, type RuntimeOptions } from '../data/runtime';
import { startServices } from '../data/start';
import { keepInSync } from '../data/sync/triggers';
import { host } from '../platform/host/host';
import { dayLabel } from '../ui/dates';
import { screens } from './screens';

export interface Launched {
  runtime: Runtime;
  /** Settles when the stored accounts and programme are in memory. It never waits for the network. */
  ready: Promise<unknown>;
  /** Settles when all that the first screen does not wait for has begun. */
  started: Promise<unknown>;
  stop(): Promise<void>;
}

/** Long enough for the first rows to draw before anything else competes with them. */
const SETTLE_MS = 400;

export function launch(options?: RuntimeOptions): Launched {
  const runtime = createRuntime(options);
  const { store, sync } = runtime;
  host.declareLanguage(language);
  const ready = Promise.all([store.ready, store.load(outlineSnapshot)]);
  const firstSync = sync.add(syncOutline);
  // Intl loads its data on first use, which can happen while the store opens.
  setTimeout(() => dayLabel('2000-01-01'));
  const stops = [keepInSync(runtime)];
  const started = ready
    .then(([, stored]) => (stored ? undefined : firstSync))
    .then(() => new Promise<void>((settled) => host.afterPaint(() => setTimeout(settled, SETTLE_MS))))
    .then(() => {
      stops.push(startServices(runtime));
      // A screen that fails to load here loads again, and says so, when it is opened.
      return Promise.allSettled(Object.values(screens).map((screen) => screen.preload()));
    });
  return {
    runtime,
    ready,
    started,
    async stop() {
      await started;
      for (const stop of stops) stop();
      await sync.stop();
      await store.close();
    },
  };
}
