import * as v from 'valibot';
import { orNull } from '../schema';

const Styles = v.object({ light: v.string(), dark: v.string() });

/** What lies under the floor plan. It comes from the server, so that a new venue needs no new build. */
export const MapSettings = v.object({
  /** For phones, which show the room list without it. */
  mapbox: orNull(v.object({ token: v.string(), styles: Styles })),
  /** Addresses of MapLibre styles for the web, which draws the plan alone without them. */
  baseMap: orNull(Styles),
});
export type MapSettings = v.InferOutput<typeof MapSettings>;

export const NO_MAP_SETTINGS: MapSettings = { mapbox: null, baseMap: null };
