import type { DrawableArea } from "@field/rules/map/layer-areas";

import type { MapArea } from "~/platform/map";

/** Whether an area has an outline, as against a ZIP point or a checklist entry. */
export function isOutlined<Area extends DrawableArea>(
  area: Area | undefined,
): area is Area & MapArea {
  return !!area?.geometry && area.geometry.type !== "Point";
}
