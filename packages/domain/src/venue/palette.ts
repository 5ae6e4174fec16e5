import { mix } from 'color2k';
import type { ShapeKind } from './plan';

export interface MapTheme {
  dark: boolean;
  /** The edition's accent, already readable on this scheme's surface. */
  accent: string;
}

export interface MapPalette {
  ground: string;
  surface: string;
  ink: string;
  muted: string;
  accent: string;
  danger: string;
  position: string;
  wall: string;
  outerWall: string;
  selected: string;
  fills: Record<Exclude<ShapeKind, 'wall' | 'door'>, string>;
}

const light = {
  ground: '#e9ecf0',
  surface: '#ffffff',
  slab: '#ffffff',
  ink: '#14181f',
  muted: '#565f6c',
  danger: '#b3261e',
  position: '#1a73e8',
  wall: '#97a1af',
  outerWall: '#565f6c',
  neutral: '#e4e8ed',
  outdoor: '#dfeedd',
};
const dark = {
  ground: '#0c0e12',
  surface: '#14171c',
  slab: '#1f242b',
  ink: '#eef1f5',
  muted: '#b6bec9',
  danger: '#ff9d94',
  position: '#5ea2ff',
  wall: '#66717f',
  outerWall: '#a3acb9',
  neutral: '#323943',
  outdoor: '#1f3428',
};

/** Where people walk is plain, where they are going takes the accent, and the rest is grey. */
export function paletteOf(theme: MapTheme): MapPalette {
  const { slab, neutral, outdoor, ...colours } = theme.dark ? dark : light;
  const tint = (share: number): string => mix(slab, theme.accent, share);
  return {
    ...colours,
    accent: theme.accent,
    selected: tint(0.36),
    fills: {
      building: slab,
      corridor: slab,
      area: mix(slab, neutral, 0.45),
      outdoor,
      void: colours.ground,
      room: tint(0.16),
      stand: tint(0.07),
      service: neutral,
      stairs: neutral,
      furniture: colours.wall,
    },
  };
}
