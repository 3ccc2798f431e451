import type { ComponentType } from "react";
import { lazy, Suspense } from "react";

import type { MapCanvasProps } from "./types";
import { MapMessage } from "./web/MapMessage";

function NotLoaded({ themeName }: MapCanvasProps) {
  return (
    <MapMessage
      themeName={themeName}
      text="The map could not be loaded. Check your connection, then reload the page."
    />
  );
}

const LibreCanvas = lazy<ComponentType<MapCanvasProps>>(() =>
  import("./web/LibreCanvas").then(
    (loaded) => ({ default: loaded.LibreCanvas }),
    () => ({ default: NotLoaded }),
  ),
);

/** Loads MapLibre when a map is first shown. A static import would put it in the chunk that every page loads. */
export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense>
      <LibreCanvas {...props} />
    </Suspense>
  );
}
