import type { ShadingMetric } from "@field/validators/map/map-options";

import { counted, formatCount } from "../platform/wording";

export const METRIC_WORDS: Record<ShadingMetric, string> = {
  matching: "Matching voters",
  share: "Share matching",
  support: "Mean support score",
  coverage: "Contact coverage",
  quality: "Quality conversations",
};

const isFraction = (metric: ShadingMetric) =>
  metric === "share" || metric === "coverage";

export function metricText(metric: ShadingMetric, value: number): string {
  if (!isFraction(metric)) return formatCount(Math.round(value));
  return `${Number((value * 100).toFixed(value < 0.1 ? 1 : 0))}%`;
}

/** With its unit, for a caption under a label that may itself be a number. */
export function metricCaption(metric: ShadingMetric, value: number): string {
  if (metric === "matching") return counted(value, "voter");
  const text = metricText(metric, value);
  if (metric === "support") return `score ${text}`;
  return metric === "quality" ? `${text} quality` : text;
}

export interface ShadeStep {
  /** The step runs from here up to the next one's `from`. */
  from: number;
  color: string;
}

/** Two significant digits, and never finer than `metricText` shows, so the legend is exactly true. */
function roundDown(metric: ShadingMetric, value: number): number {
  const unit = isFraction(metric) ? 1000 : 1;
  const whole = Math.floor(value * unit + 1e-9);
  const step = 10 ** Math.max(0, String(whole).length - 2);
  return (whole - (whole % step)) / unit;
}

/** Steps that hold about as many areas each, so that one huge precinct does not wash out the rest. */
export function shadeSteps(
  metric: ShadingMetric,
  values: readonly (number | null)[],
  colors: readonly string[],
): ShadeStep[] {
  const known = values
    .filter((value) => value !== null)
    .map((value) => roundDown(metric, value))
    .sort((a, b) => a - b);
  if (known.length === 0) return [];

  // Areas tied at the bottom, often most of them at zero, share the first step and leave the others free.
  const above = known.filter((value) => value > known[0]!);
  const tied = known.length - above.length > known.length / colors.length;
  const starts = colors.map((_, step) =>
    tied && step > 0 && above.length > 0
      ? above[Math.floor(((step - 1) * above.length) / (colors.length - 1))]!
      : known[Math.floor((step * known.length) / colors.length)]!,
  );
  const distinct = [...new Set(starts)];
  const stride = (colors.length - 1) / Math.max(1, distinct.length - 1);
  return distinct.map((from, step) => ({
    from,
    color: colors[Math.round(step * stride)]!,
  }));
}

/** Undefined where the area has no data. */
export function shadeOf(
  steps: readonly ShadeStep[],
  value: number | null | undefined,
): string | undefined {
  if (value === null || value === undefined) return undefined;
  return steps.filter((step) => step.from <= value + 1e-9).at(-1)?.color;
}
