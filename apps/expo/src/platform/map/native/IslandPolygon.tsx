import { memo } from "react";
import type { Position } from "geojson";
import { Polygon } from "react-native-maps";

import { toLatLng } from "./regions";

interface Props {
  rings: Position[][];
  /** #RRGGBB. */
  fill: string;
  opacity: number;
  stroke: string;
  strokeWidth: number;
  zIndex: number;
}

/** Never `tappable`: iOS would report a tap twice, from the polygon and from the map. */
export const IslandPolygon = memo(function IslandPolygon(props: Props) {
  const [outer = [], ...holes] = props.rings.map((ring) => ring.map(toLatLng));
  const alpha = Math.round(props.opacity * 255)
    .toString(16)
    .padStart(2, "0");
  return (
    <Polygon
      coordinates={outer}
      holes={holes}
      fillColor={props.fill + alpha}
      strokeColor={props.stroke}
      strokeWidth={props.strokeWidth}
      zIndex={props.zIndex}
    />
  );
});
