import type { MapSettings } from '@conference/domain/venue/map-settings';
import type { Bounds } from '@conference/domain/venue/geometry';
import type { MapViewEvents, MapViewState } from '@conference/domain/venue/view';
import type { Ref } from 'react';

export interface MapHandle {
  zoomBy(steps: number): void;
}

export interface MapViewProps extends MapViewState, MapViewEvents {
  settings: MapSettings;
  /** The origin that floor pictures come from. */
  serverUrl: string;
  ref?: Ref<MapHandle>;
}

export interface MapSupport {
  /** False when this platform has no map under these settings. */
  canDraw(settings: MapSettings): boolean;
  /** Keeps what the map needs for use without a connection. Rejects when it should be tried again. */
  saveForOffline(settings: MapSettings, bounds: Bounds, pictureUrls: string[]): Promise<void>;
}
