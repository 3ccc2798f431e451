import type { ShadingMetric } from "@field/validators/map/map-options";

import { counted, formatCount } from "../platform/wording";
import { gapText, percentText } from "./area-table";

/** `count` and `mean` are scaled to the areas' own values. The others have fixed scales. */
export type Scale = "count" | "mean" | "share" | "score" | "swing";

interface Metric {
  title: string;
  hint?: string;
  scale: Scale;
  /** With its unit, to go under a label that may itself be a number. */
  caption?: (value: number) => string;
}

const count = (title: string, unit: string, hint?: string): Metric => ({
  ...{ title, hint, scale: "count" },
  caption: (value) => `${formatCount(value)} ${unit}`,
});
const share = (title: string, hint: string): Metric => ({
  title,
  hint,
  scale: "share",
});
const people = (title: string, one: string, hint: string): Metric => ({
  ...{ title, hint, scale: "count" },
  caption: (value) => counted(value, one),
});

export const METRICS: Record<ShadingMetric, Metric> = {
  gap: {
    title: "Gap to goal",
    hint: "Supporters still to be found",
    scale: "count",
    caption: gapText,
  },
  progress: share("Progress to goal", "Supporters, as a share of the goal"),
  goal: people("Goal", "vote", "Each area's part of the vote goal"),
  supporters: people("Supporters", "supporter", "Voters who said 4 or 5"),
  matching: people("Matching voters", "voter", "Those who pass the filters"),
  share: share("Share matching", "Of each area's voters"),
  voters: people("All voters", "voter", "Whatever the filters"),
  support: {
    title: "Mean support score",
    hint: "The voter file's score, from 0 to 100",
    scale: "score",
    caption: (value) => `score ${Math.round(value)}`,
  },
  field: { title: "Mean", scale: "mean" },
  attempted: count("Attempted", "attempted"),
  contacted: count("Contacted", "contacted"),
  coverage: share("Contact coverage", "The share contacted"),
  quality: count("Quality conversations", "quality"),
  ballots: people("Ballots in", "ballot", "Accepted in the current election"),
  voted: share("Share who have voted", "In the current election"),
  pastShare: share("A candidate's share", "Of the votes for all candidates"),
  turnout: share("Turnout", "Ballots, as a share of registered voters"),
  swing: {
    title: "Swing",
    hint: "The change in share between two contests",
    scale: "swing",
    caption: (value) => `${pointsText(value)} points`,
  },
};

function pointsText(swing: number): string {
  const points = Number((swing * 100).toFixed(1));
  return points === 0 ? "0" : `${points > 0 ? "+" : "−"}${Math.abs(points)}`;
}

const TEXTS: Record<Scale, (value: number) => string> = {
  count: formatCount,
  mean: (value) =>
    value.toLocaleString("en-US", { maximumSignificantDigits: 4 }),
  share: percentText,
  score: (value) => String(Math.round(value)),
  swing: pointsText,
};

export function metricText(metric: ShadingMetric, value: number): string {
  return TEXTS[METRICS[metric].scale](value);
}

export function metricCaption(metric: ShadingMetric, value: number): string {
  return METRICS[metric].caption?.(value) ?? metricText(metric, value);
}
