import { useStore } from 'zustand';
import { useRuntime } from '../runtime-context';

/** True with no network, and after a time-out, a 5xx or a captive portal's page. */
export function useOffline(): boolean {
  return useStore(useRuntime().server.status, (status) => status.offline);
}

/** The full address of a picture on our server. */
export function usePictureUrl(path: string | null | undefined): string | undefined {
  const { server } = useRuntime();
  return path ? server.url + path : undefined;
}
