import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type MapboxSdk, mapboxWith } from './mapbox';
import { MapboxView } from './MapboxView';
import type { MapViewProps } from './types';

export function MapView(props: MapViewProps): ReactElement | null {
  const { mapbox } = props.settings;
  const token = mapbox?.token;
  const [sdk, setSdk] = useState<MapboxSdk>();
  const fail = useEffectEvent(props.onFailure);

  useEffect(() => {
    if (token) mapboxWith(token).then(setSdk, () => fail());
  }, [token]);

  if (!sdk || !mapbox) return null;
  return <MapboxView {...props} sdk={sdk} styleURL={mapbox.styles[props.theme.dark ? 'dark' : 'light']} />;
}
