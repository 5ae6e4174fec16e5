import { type Room, SERVICES } from '../programme/records';
import type { MapPalette } from './palette';

export const PIN_SYMBOLS = ['room', 'stand', ...SERVICES] as const;
export type PinSymbol = (typeof PIN_SYMBOLS)[number];

/** Strokes on a grid of 24. They are plain path data, so that a canvas and a phone's SVG draw the same pin. */
export const SYMBOL_PATHS: Record<PinSymbol | 'stairs' | 'next', string> = {
  room: 'M4 5h16v11H4zM12 16v4M8 20h8',
  stand: 'M3 10l2-6h14l2 6zM5 10v10h14V10M5 15h14',
  toilets: 'M2 8l2.2 8L7 10l2.8 6L12 8M22 9.5a4 4 0 1 0 0 5',
  accessible_toilets: 'M10 3v.5M10 7v7h6l3 6M10 10h5M6.5 11a5 5 0 1 0 7.5 6.5',
  lift: 'M8 19V5M4 9l4-4 4 4M16 5v14M12 15l4 4 4-4',
  food: 'M5 4v5a3 3 0 0 0 6 0V4M8 4v16M18 20V4c-3 2-3.5 6-3.5 10H18',
  information: 'M12 5v.2M9.5 10H12v9M8.5 19h7',
  first_aid: 'M9.5 4h5v5.5H20v5h-5.5V20h-5v-5.5H4v-5h5.5z',
  other: 'M12 8a4 4 0 1 0 0 8a4 4 0 1 0 0-8',
  stairs: 'M3 20h5v-5h5v-5h5V5h3',
  next: 'M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4-5.6-3.3-5.6 3.3 1.4-6.4L3 9.6 9.3 9z',
};

export function symbolOf({ kind, service }: Pick<Room, 'kind' | 'service'>): PinSymbol {
  return kind === 'service' ? (service ?? 'other') : kind;
}

/** A picture that the layers name: filled and stroked paths, back to front, in points. */
export interface MapImage {
  name: string;
  width: number;
  height: number;
  paths: {
    d: string;
    fill?: string;
    stroke?: string;
    strokeWidth: number;
    x: number;
    y: number;
    scale: number;
  }[];
}

const DISC = 'M13 1a12 12 0 1 0 0 24a12 12 0 1 0 0-24z';
const DROP = 'M19 47C13 39 2 30 2 19a17 17 0 0 1 34 0c0 11-11 20-17 28z';
const inPlace = { x: 0, y: 0, scale: 1 };

function disc(name: string, d: string, fill: string, glyph: string, rim: string): MapImage {
  const paths = [
    { d: DISC, fill, stroke: rim, strokeWidth: 1.5, ...inPlace },
    { d, stroke: glyph, strokeWidth: 2.4, x: 5.2, y: 5.2, scale: 0.65 },
  ];
  return { name, width: 26, height: 26, paths };
}

function drop(name: string, d: string, fill: string, glyph: string): MapImage {
  const paths = [
    { d: DROP, fill, stroke: glyph, strokeWidth: 2, ...inPlace },
    { d, stroke: glyph, strokeWidth: 2.4, x: 8.2, y: 8.2, scale: 0.9 },
  ];
  return { name, width: 38, height: 50, paths };
}

export function mapImages({ accent, muted, danger, surface }: MapPalette): MapImage[] {
  const pins = PIN_SYMBOLS.flatMap((symbol) => {
    const d = SYMBOL_PATHS[symbol];
    const colour = { room: accent, stand: accent, first_aid: danger }[symbol as string] ?? muted;
    const plain =
      symbol === 'stand'
        ? disc('venue-stand', d, surface, accent, accent)
        : disc(`venue-${symbol}`, d, colour, surface, surface);
    return [plain, drop(`venue-${symbol}-raised`, d, symbol === 'first_aid' ? danger : accent, surface)];
  });
  const stairs = { d: SYMBOL_PATHS.stairs, stroke: muted, strokeWidth: 2.4, x: 1, y: 1, scale: 0.7 };
  return [
    ...pins,
    drop('venue-next-raised', SYMBOL_PATHS.next, accent, surface),
    { name: 'venue-stairs', width: 19, height: 19, paths: [stairs] },
  ];
}
