import { MINUTE_MS } from '@conference/domain/time/interval';
import { AppState } from 'react-native';
import { watchNetwork } from '../../platform/connectivity/network';
import type { Runtime } from '../runtime';

const QUIET_SYNC_MS = 10 * MINUTE_MS;

/** Syncs when the network comes back, when the app does, and now and then while it is open. */
export function keepInSync({ sync, server }: Runtime): () => void {
  let wasConnected = true;
  const stopWatching = watchNetwork((connected) => {
    if (!connected) server.setOffline(true);
    else if (!wasConnected) void sync.runAll();
    wasConnected = connected;
  });
  function syncIfOpen(): void {
    if (AppState.currentState === 'active') void sync.runAll();
  }
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void sync.runAll());
  const timer = setInterval(syncIfOpen, QUIET_SYNC_MS);
  return () => {
    stopWatching();
    appState.remove();
    clearInterval(timer);
  };
}
