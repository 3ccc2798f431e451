import { pick } from "es-toolkit";

import type { voter } from "@field/db/schema/voters/voters";
import { ageOf } from "@field/rules/voters/age";
import { VOTER_FIELD_NAMES } from "@field/rules/voters/voter-fields";
import type { Voter } from "@field/validators/voters/voters";

export type VoterRow = typeof voter.$inferSelect;

export type VoterAreas = Partial<
  Pick<VoterRow, "precinct" | "isPrecinctFromMap" | "district">
>;

const STORED = [
  ...VOTER_FIELD_NAMES.filter((name) => name !== "age"),
  ...(["id", "campaignId", "placement", "active"] as const),
];

/** A voter as the API shows them. */
export function toVoter(row: VoterRow, now: Date): Voter {
  return Object.assign(pick(row, STORED), { age: ageOf(row, now) });
}
