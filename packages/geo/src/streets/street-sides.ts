import { normalizeStreet } from "../address/normalize-street";
import { readHouseNumber } from "./house-number";
import type { HouseRange, StreetEdge } from "./street-edge";
import type { StreetName } from "./street-name";
import { splitStreetName } from "./street-name";

/** One side of one edge, ready to be compared with an address. */
export interface StreetSide {
  name: StreetName;
  zip: string;
  series: string;
  from: number;
  to: number;
  line: StreetEdge["line"];
  onLeft: boolean;
}

/** The key under which an edge is stored, and by which an address finds it. */
export function streetRoot(name: string): string {
  return splitStreetName(normalizeStreet(name)).root;
}

function streetSides(edge: StreetEdge): StreetSide[] {
  const name = splitStreetName(normalizeStreet(edge.name));
  const side = (range: HouseRange | null, onLeft: boolean): StreetSide[] => {
    if (!range) return [];
    const [from] = readHouseNumber(range.from);
    const [to] = readHouseNumber(range.to);
    if (!from || from.series !== to?.series) return [];
    return [
      {
        name,
        zip: range.zip,
        series: from.series,
        from: from.value,
        to: to.value,
        line: edge.line,
        onLeft,
      },
    ];
  };
  return [...side(edge.left, true), ...side(edge.right, false)];
}
/** Groups the sides of some edges by their street's root, as the geocoder looks them up. */
export function sidesByRoot(
  edges: readonly StreetEdge[],
): Map<string, StreetSide[]> {
  const byRoot = new Map<string, StreetSide[]>();
  for (const side of edges.flatMap(streetSides)) {
    const sides = byRoot.get(side.name.root);
    if (sides) sides.push(side);
    else byRoot.set(side.name.root, [side]);
  }
  return byRoot;
}
