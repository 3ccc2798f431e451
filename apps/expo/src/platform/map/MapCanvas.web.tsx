import type { ComponentType } from "react";
import { useEffect, useState } from "react";

import { t } from "@field/rules/platform/translate";

import { MapMessage } from "./MapMessage";
import type { MapCanvasProps } from "./types";

function NotLoaded({ themeName }: MapCanvasProps) {
  return (
    <MapMessage
      themeName={themeName}
      text={t(
        "The map could not be loaded. Check your connection, then reload the page.",
      )}
    />
  );
}

let loaded: { Canvas: ComponentType<MapCanvasProps> } | undefined;

/**
 * Loads MapLibre when a map is first shown. A static import would put it in the chunk that every
 * page loads, and Suspense would hold the map back for 300 ms after it had arrived.
 */
export function MapCanvas(props: MapCanvasProps) {
  const [ready, setReady] = useState(loaded);
  useEffect(() => {
    import("./web/LibreCanvas").then(
      ({ LibreCanvas }) => setReady((loaded ??= { Canvas: LibreCanvas })),
      () => setReady({ Canvas: NotLoaded }),
    );
  }, []);
  return ready && <ready.Canvas {...props} />;
}
