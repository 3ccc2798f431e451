import type { ViewProps } from "react-native";

import { t } from "@field/rules/platform/translate";

export interface ProgressProps {
  /** What is being measured, for screen readers. */
  label: string;
  value: number;
  total: number;
  /** A larger count that includes `value`, drawn lighter: attempted beside contacted. */
  secondary?: number;
  color?: string;
}

/** A share from 0 to 100, capped for display. */
export function percentOf(value: number, total: number): number {
  return total > 0 ? Math.min(100, Math.max(0, (value / total) * 100)) : 0;
}

export function progressRole({
  label,
  value,
  total,
}: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.floor(percentOf(value, total)),
    "aria-valuetext": t("{value} of {total}", { value, total }),
  };
}
