import { isPlaced, type Room } from '../programme/records';
import { type Bounds, boundsOf, positionsOf, widened } from './geometry';
import { positionOf } from './places';
import type { Position, VenuePlan } from './plan';

export const MIN_ZOOM = 12;
export const MAX_ZOOM = 22;

const VENUE_MARGIN_METRES = 3;
/** Enough around a room to see how to reach it. */
const SURROUNDINGS_METRES = 28;

/** What to bring into view. Each new object moves the map once, and the user is then free to pan. */
export interface CameraTarget {
  bounds: Bounds;
  /** Points to keep clear at each edge, for controls that lie over the map. */
  padding: { top: number; right: number; bottom: number; left: number };
}

export function boundsAround(positions: readonly Position[]): Bounds | undefined {
  const bounds = boundsOf(positions);
  return bounds && widened(bounds, SURROUNDINGS_METRES);
}

/** The plan's extent, or with no plan that of the pins. One mistyped pin far away must not shrink the plan. */
export function venueBounds({ shapes, pictures }: VenuePlan, rooms: readonly Room[]): Bounds | undefined {
  const drawn = boundsOf([
    ...shapes.flatMap((shape) => positionsOf(shape.geometry)),
    ...pictures.flatMap((picture) => picture.corners),
  ]);
  return drawn ? widened(drawn, VENUE_MARGIN_METRES) : boundsAround(rooms.filter(isPlaced).map(positionOf));
}
