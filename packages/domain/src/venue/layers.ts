import type { MapPalette } from './palette';
import type { SourceName } from './scene';

type Properties = Record<string, unknown>;

/** A layer in the part of the style specification that Mapbox and MapLibre share. */
export interface Layer {
  id: string;
  source: SourceName;
  type: 'fill' | 'line' | 'circle' | 'symbol';
  filter?: unknown[];
  minzoom?: number;
  layout?: Properties;
  paint: Properties;
}

const kind = ['get', 'kind'];
const is = (name: string, value: unknown): unknown[] => ['==', ['get', name], value];
const byZoom = (...stops: unknown[]): unknown[] => ['interpolate', ['linear'], ['zoom'], ...stops];

/** Further out than this, pins would hide the plan, so dots stand for them. */
const PIN_ZOOM = 16.5;

function planLayers({ fills, wall, outerWall, selected, accent }: MapPalette): Layer[] {
  const wallWidth = (inner: number): unknown[] => ['match', kind, 'building', inner * 2.2, inner];
  return [
    {
      id: 'venue-floors',
      source: 'shapes',
      type: 'fill',
      filter: ['match', kind, Object.keys(fills), true, false],
      paint: {
        'fill-color': ['match', kind, ...Object.entries(fills).flat(), fills.area],
        'fill-opacity': ['match', kind, 'furniture', 0.3, 1],
        'fill-antialias': false,
      },
    },
    {
      id: 'venue-highlight',
      source: 'highlight',
      type: 'fill',
      paint: { 'fill-color': selected, 'fill-opacity': 0.75 },
    },
    {
      id: 'venue-walls',
      source: 'shapes',
      type: 'line',
      filter: ['has', 'kind'],
      paint: {
        'line-color': ['match', kind, 'building', outerWall, wall],
        'line-opacity': ['match', kind, 'furniture', 0.35, 'corridor', 0.6, 1],
        'line-width': byZoom(15, wallWidth(0.3), 18, wallWidth(1), 21, wallWidth(2.2)),
      },
    },
    {
      id: 'venue-highlight-edge',
      source: 'highlight',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': accent, 'line-width': 3 },
    },
  ];
}

function markLayers({ ink, muted, accent, surface, fills }: MapPalette, font: string[]): Layer[] {
  const text = {
    'text-font': font,
    'text-field': ['get', 'label'],
    'text-max-width': 7,
    'text-line-height': 1.1,
    'symbol-sort-key': ['get', 'rank'],
  };
  const halo = { 'text-halo-color': fills.building, 'text-halo-width': 1.2 };
  const dot = { 'circle-stroke-color': surface, 'circle-stroke-width': 1 };
  const pin = { ...text, 'icon-image': ['get', 'image'], 'text-anchor': 'top' };
  return [
    {
      id: 'venue-dots',
      source: 'shapes',
      type: 'circle',
      filter: is('mark', 'dot'),
      minzoom: 17.5,
      paint: { ...dot, 'circle-color': muted, 'circle-radius': 2.5 },
    },
    {
      id: 'venue-pin-dots',
      source: 'pins',
      type: 'circle',
      paint: {
        ...dot,
        'circle-color': ['match', ['get', 'rank'], 2, muted, accent],
        'circle-radius': byZoom(15, 1.5, 17, 3.5),
      },
    },
    {
      id: 'venue-stairs',
      source: 'shapes',
      type: 'symbol',
      filter: is('mark', 'stairs'),
      minzoom: 17.3,
      layout: { 'icon-image': 'venue-stairs' },
      paint: {},
    },
    {
      id: 'venue-labels',
      source: 'shapes',
      type: 'symbol',
      filter: ['has', 'label'],
      minzoom: 17,
      layout: {
        ...text,
        'text-size': byZoom(17, 11, 20, 14),
        'text-padding': 4,
        'text-anchor': ['match', ['get', 'mark'], 'dot', 'top', 'center'],
        'text-offset': ['match', ['get', 'mark'], 'dot', ['literal', [0, 0.5]], ['literal', [0, 0]]],
      },
      paint: { ...halo, 'text-color': muted },
    },
    {
      id: 'venue-pins',
      source: 'pins',
      type: 'symbol',
      filter: is('raised', false),
      minzoom: PIN_ZOOM,
      layout: {
        ...pin,
        'icon-size': byZoom(17, 0.75, 19, 1),
        'icon-padding': 0,
        'text-field': [
          'step',
          ['zoom'],
          ['case', ['any', ['get', 'wordless'], is('rank', 1)], '', ['get', 'label']],
          18,
          ['case', ['get', 'wordless'], '', ['get', 'label']],
          19,
          ['get', 'label'],
        ],
        'text-size': byZoom(17, 11, 20, 14),
        'text-max-width': ['match', ['get', 'rank'], 1, 3, 6],
        'text-offset': [0, 1.1],
        'text-padding': 0,
        'text-optional': true,
      },
      paint: { ...halo, 'text-color': ['match', ['get', 'rank'], 2, muted, ink] },
    },
    {
      id: 'venue-raised-pins',
      source: 'pins',
      type: 'symbol',
      filter: is('raised', true),
      layout: {
        ...pin,
        'icon-anchor': 'bottom',
        'icon-size': ['case', ['get', 'selected'], 1, 0.75],
        'icon-allow-overlap': true,
        'text-size': ['case', ['get', 'selected'], 15, 13],
        'text-max-width': 9,
        'text-offset': [0, 0.3],
        'text-optional': true,
        'symbol-sort-key': ['case', ['get', 'selected'], 0, 1],
      },
      paint: { ...halo, 'text-halo-width': 1.8, 'text-color': ink },
    },
  ];
}

function positionLayers({ position }: MapPalette): Layer[] {
  const circle = { source: 'position', type: 'circle' } as const;
  return [
    {
      ...circle,
      id: 'venue-position-glow',
      paint: { 'circle-color': position, 'circle-opacity': 0.2, 'circle-radius': 18 },
    },
    {
      ...circle,
      id: 'venue-position',
      paint: {
        'circle-color': position,
        'circle-radius': 7,
        'circle-stroke-color': '#ffffff',
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

/** Back to front. A floor's picture goes under the first. */
export function mapLayers(palette: MapPalette, font: string[]): Layer[] {
  return [...planLayers(palette), ...markLayers(palette, font), ...positionLayers(palette)];
}
