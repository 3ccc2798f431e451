import { range } from "es-toolkit/math/range";

import type { ShadingMetric } from "@field/validators/map/map-options";

import type { MapTheme } from "../platform/map-themes";
import { METRICS } from "./shading-metrics";

export interface ShadeStep {
  /** The step runs from here up to the next one's `from`. */
  from: number;
  color: string;
}

const TENTHS = 10;
const SWING_STEPS = [-1, -0.1, -0.05, -0.02, 0.02, 0.05, 0.1];

/** The color that lies this far, from 0 to 1, along a ramp. */
function colorAlong(ramp: readonly string[], part: number): string {
  const place = part * (ramp.length - 1);
  const channel = (at: number): string => {
    const [from, to] = [Math.floor(place), Math.ceil(place)].map((nth) =>
      parseInt(ramp[nth]!.slice(at, at + 2), 16),
    );
    const mixed = Math.round(from! + (to! - from!) * (place % 1));
    return mixed.toString(16).padStart(2, "0");
  };
  return `#${[1, 3, 5].map(channel).join("")}`.toUpperCase();
}

/** To two significant digits, so that the legend is exactly true. */
function roundCountDown(count: number): number {
  const step = 10 ** Math.max(0, String(Math.abs(count)).length - 2);
  return Math.floor(count / step) * step;
}

/** A column's means may differ only in their last digits, so the rounding follows their spread. */
function roundMeansDown(sorted: number[]): number[] {
  const tenth = Math.floor(sorted.length / 10);
  const spread = sorted.at(-1 - tenth)! - sorted[tenth]!;
  if (!spread) return sorted;
  const step = 10 ** (Math.floor(Math.log10(spread)) - 1);
  return sorted.map((mean) => Math.floor(mean / step + 1e-9) * step);
}

/** Steps that hold about as many areas each, so that one huge precinct does not wash out the rest. */
function evenSteps(sorted: number[], colors: readonly string[]): ShadeStep[] {
  if (sorted.length === 0) return [];
  // Areas tied at the bottom, often most of them at zero, share the first step and leave the others free.
  const above = sorted.filter((value) => value > sorted[0]!);
  const tied = sorted.length - above.length > sorted.length / colors.length;
  const starts = colors.map((_, step) =>
    tied && step > 0 && above.length > 0
      ? above[Math.floor(((step - 1) * above.length) / (colors.length - 1))]!
      : sorted[Math.floor((step * sorted.length) / colors.length)]!,
  );
  const distinct = [...new Set(starts)];
  const stride = (colors.length - 1) / Math.max(1, distinct.length - 1);
  return distinct.map((from, step) => ({
    from,
    color: colors[Math.round(step * stride)]!,
  }));
}

/** A share, score or swing has the same shade on every map. Counts and means are scaled to these values. */
export function shadeSteps(
  metric: ShadingMetric,
  values: readonly (number | null)[],
  { shades, swings }: Pick<MapTheme, "shades" | "swings">,
): ShadeStep[] {
  const { scale } = METRICS[metric];
  if (scale === "swing")
    return SWING_STEPS.map((from, step) => ({ from, color: swings[step]! }));
  if (scale === "share" || scale === "score")
    return range(TENTHS).map((tenth) => ({
      from: (tenth * (scale === "share" ? 1 : 100)) / TENTHS,
      color: colorAlong(shades, tenth / (TENTHS - 1)),
    }));
  const known = values.filter((value) => value !== null).sort((a, b) => a - b);
  return evenSteps(
    scale === "mean" ? roundMeansDown(known) : known.map(roundCountDown),
    shades,
  );
}

/** Undefined where the area has no data. */
export function shadeOf(
  steps: readonly ShadeStep[],
  value: number | null | undefined,
): string | undefined {
  if (value === null || value === undefined) return undefined;
  return steps.filter((step) => step.from <= value + 1e-9).at(-1)?.color;
}
