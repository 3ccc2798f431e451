import type { DrawableArea } from "@field/rules/map/layer-areas";
import type { Bounds } from "@field/rules/platform/bounds";
import {
  boundsContain,
  boundsOf,
  boundsOverlap,
  centreOf,
  polygonsOf,
} from "@field/rules/platform/bounds";
import { shapeTest } from "@field/rules/platform/point-in-polygon";

/** The ids of the areas that can be seen. A box that merely overlaps the view does not count. */
export function areasInView(
  areas: readonly Pick<DrawableArea, "id" | "geometry">[],
  view: Bounds,
): string[] {
  const inView = ([lng, lat]: number[]) => boundsContain(view, lng!, lat!);
  return areas
    .filter(({ geometry }) => {
      if (!geometry || !boundsOverlap(boundsOf(geometry), view)) return false;
      if (geometry.type === "Point") return true;
      return (
        polygonsOf(geometry).flat(2).some(inView) ||
        shapeTest(geometry)(...centreOf(view))
      );
    })
    .map(({ id }) => id);
}
