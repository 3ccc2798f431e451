import type { JSHandle, Page } from "@playwright/test";
import { expect } from "@playwright/test";
import type { Map as LibreMap } from "maplibre-gl";

import type { LngLat } from "@field/rules/platform/bounds";

/** The map in view, once it has loaded, stopped moving and drawn everything that it was given. */
export async function mapSettled(page: Page): Promise<JSHandle<LibreMap>> {
  const settled = await page.waitForFunction(() => {
    const all = document.querySelectorAll<HTMLElement & { map?: LibreMap }>(
      "[data-testid=map]",
    );
    // Screens lower in the stack stay mounted, but hidden.
    const map = Array.from(all).find((element) =>
      element.checkVisibility(),
    )?.map;
    return map?.loaded() && !map.isMoving() && map;
  });
  return settled as JSHandle<LibreMap>;
}

/** Where a coordinate is in the window, once the map's frame is still and the map has taken its size. */
export async function screenPointOf(
  page: Page,
  at: LngLat,
): Promise<{ x: number; y: number }> {
  const container = page.getByTestId("map").filter({ visible: true });
  await expect
    .poll(
      () =>
        container.evaluate(async (frame) => {
          // No named function: in the benchmarks, tsx would wrap it in a helper that the page lacks.
          const before = JSON.stringify(frame.getBoundingClientRect());
          await new Promise(requestAnimationFrame);
          await new Promise(requestAnimationFrame);
          const canvas = frame.querySelector("canvas");
          return (
            JSON.stringify(frame.getBoundingClientRect()) === before &&
            canvas?.clientWidth === frame.clientWidth &&
            canvas.clientHeight === frame.clientHeight
          );
        }),
      "the map's frame is still",
    )
    .toBe(true);
  return (await mapSettled(page)).evaluate((map, at) => {
    const { x, y } = map.project(at);
    const frame = map.getContainer().getBoundingClientRect();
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
  await (
    await mapSettled(page)
  ).evaluate((map, camera) => void map.jumpTo(camera), { center, zoom });
  await mapSettled(page);
}

interface MapLook {
  style: string | undefined;
  /** The colour under everything else. */
  land: unknown;
  pitch: number;
}

export async function mapLook(page: Page): Promise<MapLook> {
  return (await mapSettled(page)).evaluate((map) => {
    // A change of theme replaces the map, and the old one has no style.
    const style = map.getStyle() as
      ReturnType<LibreMap["getStyle"]> | undefined;
    return {
      style: style?.name,
      land: style && map.getPaintProperty("land", "background-color"),
      pitch: map.getPitch(),
    };
  });
}

/** The red, green, blue and opacity that a canvas over the map has at a coordinate. */
export async function paintAt(
  page: Page,
  canvasId: "map-marks" | "map-highlights",
  at: LngLat,
  pixelsLeft = 0,
): Promise<number[]> {
  const { x, y } = await screenPointOf(page, at);
  const overlay = page.getByTestId(canvasId).filter({ visible: true });
  return overlay.evaluate(
    (canvas: HTMLCanvasElement, { x, y }) => {
      const frame = canvas.getBoundingClientRect();
      const ratio = canvas.width / frame.width;
      const pixel = canvas
        .getContext("2d")!
        .getImageData((x - frame.x) * ratio, (y - frame.y) * ratio, 1, 1);
      return Array.from(pixel.data);
    },
    { x: x - pixelsLeft, y },
  );
}

/** Whether the selection's warm tint is painted at a coordinate. */
export async function isHighlighted(page: Page, at: LngLat): Promise<boolean> {
  const [red, , blue] = await paintAt(page, "map-highlights", at);
  return red! > blue! + 100;
}

type Drawn = Record<string, unknown>;

/** The properties of what is drawn in view: a pin's `id`, `color` and `symbol`, say. */
export async function drawnOnMap(
  page: Page,
  kind: "pins" | "area-fills" | "lines" | "streets",
): Promise<Drawn[]> {
  const drawn = await (
    await mapSettled(page)
  ).evaluate((map, kind) => {
    // Lines, and pins that bear a symbol, are on a canvas over the map. The other pins are its dots.
    const marks = map
      .getContainer()
      .parentElement!.querySelector<
        HTMLElement & { painted: Partial<Record<string, Drawn[]>> }
      >("[data-testid=map-marks]");
    const features =
      kind === "lines"
        ? []
        : map.queryRenderedFeatures({
            layers: [kind === "pins" ? "dots" : kind],
          });
    return [
      ...features.map(({ id, properties }) => ({ id, ...properties })),
      ...(marks?.painted[kind] ?? []),
    ].map((each) => JSON.stringify(each));
  }, kind);
  // A shape is reported once for each tile that it crosses.
  return [...new Set(drawn)].map((each) => JSON.parse(each) as Drawn);
}

/** Waits for the areas, which arrive after the map: a tap before then selects nothing. */
export async function areasDrawn(page: Page): Promise<void> {
  await expect.poll(() => drawnOnMap(page, "area-fills")).not.toEqual([]);
}
