import { useMemo } from "react";

import type { ShadeStep } from "@field/rules/map/shading";
import { shadeOf, shadeSteps } from "@field/rules/map/shading";
import { metricCaption } from "@field/rules/map/shading-metrics";
import { MAP_THEMES } from "@field/rules/platform/map-themes";

import type { AreaLook } from "~/platform/map";
import { useMapThemeName } from "~/platform/map";
import { useBuilder } from "../builder-store";
import type { Shading } from "../use-shading";

interface AreaLooks {
  looks: Map<string, AreaLook>;
  steps: ShadeStep[];
}

/** Each area's shade, and its figure as a caption, so that colour is not the only signal. */
export function useAreaLooks(shading: Shading | undefined): AreaLooks {
  const theme = MAP_THEMES[useMapThemeName()];
  const isShaded = useBuilder((state) => state.metric !== null);
  return useMemo(() => {
    const looks = new Map<string, AreaLook>();
    if (!shading) return { looks, steps: [] };
    // Areas outside the campaign's voter file would otherwise take up the scale.
    const peopled = Object.entries(shading.values).filter(
      ([id]) => shading.total[id],
    );
    const steps = isShaded
      ? shadeSteps(
          shading.metric,
          peopled.map(([, value]) => value),
          theme,
        )
      : [];
    for (const [id, value] of peopled) {
      if (value !== null)
        looks.set(id, {
          fill: shadeOf(steps, value),
          caption: metricCaption(shading.metric, value),
        });
    }
    return { looks, steps };
  }, [shading, theme, isShaded]);
}
