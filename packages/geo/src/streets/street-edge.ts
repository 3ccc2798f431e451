/** The house numbers on one side of an edge. `from` is at the first vertex and may exceed `to`. */
export interface HouseRange {
  from: string;
  to: string;
  zip: string;
}

/** One block of a street under one of its names, as a Census ADDRFEAT file has it. */
export interface StreetEdge {
  name: string;
  /** Longitude, latitude pairs. */
  line: [number, number][];
  left: HouseRange | null;
  right: HouseRange | null;
}
