// A list's buildings as dots, grey where they are in a turf already, under the shape being drawn.
import type { ReactElement } from "react";
import { useMemo } from "react";

import { boundsOfPoints } from "@field/rules/platform/bounds";
import type { BuildingDot } from "@field/validators/doors/turfs";

import type { MapPin, ShapeDrawing } from "~/platform/map";
import { FieldMap } from "~/platform/map";
import { palette } from "~/styles";

export function EditorMap({
  dots,
  drawing,
}: {
  dots: BuildingDot[];
  drawing: ShapeDrawing;
}): ReactElement {
  const { pins, bounds } = useMemo(() => {
    const all = dots.map(
      ([lng, lat, , voters, votersInTurfs], position): MapPin => ({
        id: String(position),
        at: [lng, lat],
        color: votersInTurfs < voters ? palette.doors : palette.muted,
      }),
    );
    return { pins: all, bounds: boundsOfPoints(all.map(({ at }) => at)) };
  }, [dots]);
  return (
    <FieldMap
      label="Map of the list's doors"
      bounds={bounds}
      pins={pins}
      draft={drawing.corners}
      onTap={({ at }) => drawing.addCorner(at)}
    />
  );
}
