export interface Point {
  lat: number;
  lng: number;
}

export const METRES_PER_DEGREE = 111_320;

/** Flat-earth distance, good to a fraction of a percent within a county. */
export function metresBetween(a: Point, b: Point): number {
  const east = (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(east, a.lat - b.lat) * METRES_PER_DEGREE;
}

/** South, north, west and east edges of the states and territories. */
const US_BOXES = [
  [24, 50, -125.5, -66],
  [51, 72, -180, -129],
  [51, 54, 172, 180],
  [18, 23, -161, -154],
  [17, 19, -68.5, -64],
  [13, 21, 144, 146.5],
  [-15, -10.5, -171.5, -168],
] as const;

/** False for 0,0, swapped columns, a lost minus sign and state-plane feet. */
export function couldBeInUs({ lat, lng }: Point): boolean {
  return US_BOXES.some(
    ([south, north, west, east]) =>
      lat >= south && lat <= north && lng >= west && lng <= east,
  );
}
