import { useLayoutEffect, useRef } from "react";
import type { Map as LibreMap } from "maplibre-gl";

interface OverlayProps {
  map: LibreMap;
  testID: string;
  /** Given a blank canvas that counts in the map's pixels. Memoize it: a new one paints again. */
  paint: (brush: CanvasRenderingContext2D) => unknown;
}

/**
 * A canvas over the map, in step with its camera, for what a tap changes. As a MapLibre layer,
 * each change would wait for a worker and redraw the whole map, which takes long where graphics are slow.
 */
export function Overlay({ map, testID, paint }: OverlayProps) {
  const ref = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const canvas = ref.current!;
    const brush = canvas.getContext("2d")!;
    const repaint = () => {
      const { width, height, style } = map.getCanvas();
      if (canvas.width !== width || canvas.height !== height)
        Object.assign(canvas, { width, height });
      Object.assign(canvas.style, { width: style.width, height: style.height });
      brush.clearRect(0, 0, width, height);
      brush.save();
      brush.scale(map.getPixelRatio(), map.getPixelRatio());
      // Browser tests read what is on the canvas through this.
      Object.assign(canvas, { painted: paint(brush) });
      brush.restore();
    };
    repaint();
    // The labels that an outline avoids are in place only once the map is idle.
    const changes = (["move", "resize", "idle"] as const).map((change) =>
      map.on(change, repaint),
    );
    document.fonts.addEventListener("loadingdone", repaint);
    return () => {
      changes.forEach((change) => change.unsubscribe());
      document.fonts.removeEventListener("loadingdone", repaint);
    };
  }, [map, paint]);

  return (
    <canvas
      ref={ref}
      aria-hidden
      data-testid={testID}
      style={{ position: "absolute", pointerEvents: "none" }}
    />
  );
}
