import type { Page } from "@playwright/test";
import type { Map as LibreMap } from "maplibre-gl";

type LngLat = [lng: number, lat: number];
type MapElement = HTMLElement & { map: LibreMap };

// Screens lower in the stack stay mounted, but hidden.
const mapOn = (page: Page) => page.getByTestId("map").filter({ visible: true });

/** Waits until the map has loaded, stopped moving and drawn everything it was given. */
export async function mapSettled(page: Page): Promise<void> {
  await mapOn(page).evaluate(async (element: MapElement) => {
    while (!element.map) await new Promise(requestAnimationFrame);
    element.map.triggerRepaint();
    await element.map.once("idle");
  });
}

/** Where a coordinate is in the window. */
export async function screenPointOf(
  page: Page,
  at: LngLat,
): Promise<{ x: number; y: number }> {
  await mapSettled(page);
  return mapOn(page).evaluate((element: MapElement, at) => {
    const { x, y } = element.map.project(at);
    const frame = element.getBoundingClientRect();
    return { x: frame.x + x, y: frame.y + y };
  }, at);
}

/** Clicks a coordinate on the canvas with the real mouse. */
export async function tapMap(page: Page, at: LngLat): Promise<void> {
  const { x, y } = await screenPointOf(page, at);
  await page.mouse.click(x, y);
}

export async function moveMap(
  page: Page,
  center: LngLat,
  zoom: number,
): Promise<void> {
  await mapSettled(page);
  await mapOn(page).evaluate(
    (element: MapElement, camera) => void element.map.jumpTo(camera),
    { center, zoom },
  );
  await mapSettled(page);
}

interface MapLook {
  style: string | undefined;
  /** The colour under everything else. */
  land: unknown;
  pitch: number;
}

export async function mapLook(page: Page): Promise<MapLook> {
  await mapSettled(page);
  return mapOn(page).evaluate(({ map }: MapElement) => ({
    style: map.getStyle().name,
    land: map.getPaintProperty("land", "background-color"),
    pitch: map.getPitch(),
  }));
}

/** The properties of what a style layer has drawn in view: a pin's `id`, `color` and `symbol`, say. */
export async function drawnOnMap(
  page: Page,
  layer: "pins" | "selected-fills" | "area-fills" | "lines" | "streets",
): Promise<Record<string, unknown>[]> {
  await mapSettled(page);
  const drawn = await mapOn(page).evaluate(
    ({ map }: MapElement, layer) =>
      map
        .queryRenderedFeatures({ layers: [layer] })
        .map(({ id, properties }) => JSON.stringify({ id, ...properties })),
    layer,
  );
  // A shape is reported once for each tile that it crosses.
  return [...new Set(drawn)].map(
    (each) => JSON.parse(each) as Record<string, unknown>,
  );
}
