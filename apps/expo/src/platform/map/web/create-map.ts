import { Map as LibreMap, setWorkerUrl } from "maplibre-gl";

import type { MapCanvasProps } from "../types";
import { boundsInView } from "./camera";
import { fitOptions } from "./fit-options";
import { mapStyle } from "./map-style";

/**
 * MapLibre takes every mouse press for the start of a drag, and redraws the whole map when it ends.
 * Passing a press on only once the mouse moves spares a click that redraw.
 */
function startDragsLate(container: HTMLElement): void {
  const holdBack = (press: MouseEvent) => {
    if (!press.isTrusted || press.button !== 0) return;
    press.stopPropagation();
    const passOn = () =>
      press.target?.dispatchEvent(new MouseEvent("mousedown", press));
    addEventListener("mousemove", passOn, { capture: true, once: true });
    addEventListener(
      "mouseup",
      () => removeEventListener("mousemove", passOn, true),
      { once: true },
    );
  };
  container.addEventListener("mousedown", holdBack, true);
}

// Metro cannot bundle the worker, so the web build copies it beside the app.
setWorkerUrl("/app/maplibre-gl-worker.mjs");

/** Throws where the browser has no WebGL. `latest` gives the current props, so listeners are bound once. */
export function createMap(
  container: HTMLElement,
  latest: () => MapCanvasProps,
): LibreMap {
  const { themeName, initialBounds, insets, label } = latest();
  const map = new LibreMap({
    container,
    style: mapStyle(themeName),
    bounds: initialBounds,
    fitBoundsOptions: fitOptions(insets),
    locale: { "Map.Title": label },
    maxZoom: 20,
    fadeDuration: 0,
    attributionControl: false,
    renderWorldCopies: false,
    // Two quick taps add and remove an area; they must not zoom as well.
    doubleClickZoom: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  // All that this map needs of MapLibre's 70 kB style sheet.
  Object.assign(map.getCanvas().style, {
    position: "absolute",
    touchAction: "none",
  });

  map.on("moveend", () =>
    latest().onViewChange({
      bounds: boundsInView(map),
      zoom: map.getZoom(),
    }),
  );
  // The bounds, or the room for them, may have changed while the style loaded. Fitting also reports the first view.
  map.on("load", () =>
    map.fitBounds(latest().initialBounds, {
      ...fitOptions(latest().insets),
      animate: false,
    }),
  );
  // MapLibre reports a long press under this name. Lifting the finger then is not a tap.
  let wasLongPress = false;
  container.onpointerdown = () => {
    wasLongPress = false;
  };
  map.on("contextmenu", ({ lngLat }) => {
    wasLongPress = true;
    latest().onPoint(lngLat.toArray());
  });

  startDragsLate(container);
  const positionOf = ({ offsetX, offsetY }: MouseEvent) =>
    map.unproject([offsetX, offsetY]).toArray();
  container.onclick = (click) => {
    if (!wasLongPress)
      latest().onPress(positionOf(click), (at) => map.project(at));
  };
  // Touch screens imitate a mouse move on each tap, so hovering listens to pointers instead.
  container.onpointermove = (move) => {
    if (move.pointerType === "mouse" && move.buttons === 0)
      latest().onPoint(positionOf(move));
  };
  container.onpointerleave = ({ pointerType }) => {
    if (pointerType === "mouse") latest().onPoint(undefined);
  };
  return map;
}
