import type { Shape } from "@field/rules/platform/bounds";

/** One shape of a boundary file, with its attributes as text. Blank attributes are left out. */
export interface Boundary {
  shape: Shape;
  fields: Map<string, string>;
}

export const BOUNDARY_LIMITS = {
  fileBytes: 60 * 2 ** 20,
  unzippedBytes: 200e6,
  areas: 30_000,
  vertices: 3_000_000,
  /** Met in placing one voter, on average. */
  edgesPerPoint: 1_000,
} as const;
