import type { Delaunay } from "d3-delaunay";
import { polygonArea } from "d3-polygon";

export type Site = [x: number, y: number];

/** The outer ring first, then any holes. */
type Patch = Site[][];

const next = (edge: number): number => (edge % 3 === 2 ? edge - 2 : edge + 1);
const previous = (edge: number): number => next(next(edge));

/**
 * Joins the Voronoi cells of neighbouring sites with one owner, by walking only the borders between owners.
 * `owners` names the first sites; the rest have no owner, and must surround them.
 */
export function mergeCells(
  mesh: Delaunay<Site>,
  owners: number[],
): { owner: number; rings: Patch }[] {
  const { triangles, halfedges } = mesh;
  const corners = mesh.voronoi().circumcenters;
  const patchOf = connectedPatches(mesh, owners);
  const patches = new Map<number, Patch>();
  const walked = new Uint8Array(triangles.length);
  triangles.forEach((site, start) => {
    const owner = owners[site];
    if (owner === undefined || owner === owners[triangles[next(start)]!])
      return;
    const ring: Site[] = [];
    // Each step crosses a triangle, in by an edge that leads away from this owner and out by the other such edge.
    for (let edge = start; !walked[edge];) {
      walked[edge] = 1;
      const triangle = Math.floor(edge / 3);
      ring.push([corners[2 * triangle]!, corners[2 * triangle + 1]!]);
      const ownsThird = owners[triangles[previous(edge)]!] === owner;
      edge = halfedges[ownsThird ? next(edge) : previous(edge)]!;
    }
    if (!ring.length) return;
    const patch = patchOf[site]!;
    patches.set(patch, [...(patches.get(patch) ?? []), [...ring, ring[0]!]]);
  });
  const size = (ring: Site[]): number => Math.abs(polygonArea(ring));
  return [...patches].map(([site, rings]) => ({
    owner: owners[site]!,
    rings: rings.sort((a, b) => size(b) - size(a)),
  }));
}

/** For each owned site, the first site of the unbroken patch that it lies in. */
function connectedPatches(mesh: Delaunay<Site>, owners: number[]): Int32Array {
  const patchOf = new Int32Array(owners.length).fill(-1);
  owners.forEach((owner, first) => {
    if (patchOf[first] !== -1) return;
    patchOf[first] = first;
    const reached = [first];
    for (const site of reached)
      for (const neighbour of mesh.neighbors(site))
        if (owners[neighbour] === owner && patchOf[neighbour] === -1) {
          patchOf[neighbour] = first;
          reached.push(neighbour);
        }
  });
  return patchOf;
}
