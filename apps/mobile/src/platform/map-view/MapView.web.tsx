import type { VenueMap, WebMapState } from '@conference/web-map/venue-map';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import type { MapViewProps } from './types';

function stateOf({ scene, theme, camera, label, settings }: MapViewProps): WebMapState {
  return { scene, theme, camera, label, baseMapUrl: settings.baseMap?.[theme.dark ? 'dark' : 'light'] };
}

export function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<VenueMap>(undefined);
  const latest = useRef(props);

  useImperativeHandle(ref, () => ({ zoomBy: (steps) => map.current?.zoomBy(steps) }), []);

  useEffect(() => {
    latest.current = props;
    map.current?.update(stateOf(props));
  });

  useEffect(() => {
    let wanted = true;
    // The library is larger than the rest of the app, so it waits until a map is shown.
    import('@conference/web-map/venue-map')
      .then(({ createVenueMap }) => {
        if (!wanted || !container.current) return;
        map.current = createVenueMap(container.current, stateOf(latest.current), {
          onPress: (position, pinId) => latest.current.onPress(position, pinId),
          onDrawn: () => latest.current.onDrawn?.(),
          onFailure: () => latest.current.onFailure(),
        });
      })
      .catch((error: unknown) => {
        console.warn('The map cannot be drawn', error);
        if (wanted) latest.current.onFailure();
      });
    return () => {
      wanted = false;
      map.current?.remove();
      map.current = undefined;
    };
  }, []);

  return <div ref={container} data-testid="venue-map" style={{ position: 'absolute', inset: 0 }} />;
}
