// Free of zod, so that the app can use these without loading it.

/** A ballot is stored as its place in this list, so the order is fixed. */
export const BALLOT_STATUSES = [
  "none",
  "requested",
  "sent",
  "accepted",
  "rejected",
] as const;
export type BallotStatus = (typeof BALLOT_STATUSES)[number];

export const BALLOT_LABELS: Record<BallotStatus, string> = {
  none: "No ballot",
  requested: "Requested",
  sent: "Sent",
  accepted: "Voted",
  rejected: "Needs curing",
};
