import type Mapbox from '@rnmapbox/maps';

export type MapboxSdk = typeof Mapbox;

let started: { token: string; sdk: Promise<MapboxSdk> } | undefined;

async function start(token: string): Promise<MapboxSdk> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it here keeps it out of the app's start.
  const sdk = (require('@rnmapbox/maps') as { default: MapboxSdk }).default;
  // Mapbox crashes when it is used before it has a token, and reports usage unless told not to.
  await sdk.setAccessToken(token);
  sdk.setTelemetryEnabled(false);
  return sdk;
}

/** The only way to the SDK, so that nothing uses it without a token or with telemetry on. */
export function mapboxWith(token: string): Promise<MapboxSdk> {
  if (started?.token !== token) started = { token, sdk: start(token) };
  return started.sdk;
}
