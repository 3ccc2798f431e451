import { useEffect, useReducer } from "react";
import type { Map as LibreMap } from "maplibre-gl";

import { t } from "@field/rules/platform/translate";

import type { MapScene } from "../types";

type Props = NonNullable<MapScene["user"]> & { map: LibreMap };

/** The member's avatar, kept over their position as the map moves. */
export function UserMarker({ map, at, avatar }: Props) {
  const [, redraw] = useReducer((frame: number) => frame + 1, 0);
  useEffect(() => {
    const moves = map.on("move", redraw);
    return () => moves.unsubscribe();
  }, [map]);

  const { x, y } = map.project(at);
  return (
    <div
      role="img"
      aria-label={t("Your position")}
      style={{
        position: "absolute",
        pointerEvents: "none",
        transform: `translate(${x}px, ${y}px) translate(-50%, -50%)`,
      }}
    >
      {avatar}
    </div>
  );
}
