import type { CapacityBand } from "@field/validators/fundraising/donor-options";

/** The least total, in cents, of each band after the first. */
export const BAND_FLOORS = [25_000, 100_000, 500_001] as const;

/** The band set by hand, or else the one that the donor's total falls in. */
export function capacityBand(
  totalCents: number,
  setByHand: CapacityBand | null,
): CapacityBand {
  if (setByHand) return setByHand;
  if (totalCents < BAND_FLOORS[0]) return "under_250";
  if (totalCents < BAND_FLOORS[1]) return "250_1k";
  return totalCents < BAND_FLOORS[2] ? "1k_5k" : "over_5k";
}
