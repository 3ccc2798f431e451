import type { Filters } from "@field/validators/map/filters";
import type { VoterSummary } from "@field/validators/map/search";

import type { Services } from "../../platform/services";
import { ordinalsOf } from "./columns/bitset";
import { openIndex } from "./open-index";
import type { Evaluation } from "./reading/evaluate";
import { evaluate } from "./reading/evaluate";
import { summarize } from "./reading/summarize";

/** A procedure's `ctx` will do. */
export interface IndexReader {
  services: Services;
  member: { campaignId: string };
}

/** Brings the index up to date and reads from it. Never call this inside a transaction. */
export async function withFilters<Result>(
  { services, member }: IndexReader,
  filters: Filters,
  read: (evaluation: Evaluation) => Result,
): Promise<Result> {
  const index = await openIndex(services, member.campaignId);
  return read(evaluate(index, filters, services.now()));
}

/** In ascending order. */
export function matchingOrdinals(
  reader: IndexReader,
  filters: Filters,
): Promise<Int32Array> {
  return withFilters(reader, filters, ({ matching }) => ordinalsOf(matching));
}

/** Counts only, with nothing about any one voter. `among` narrows them to given ordinals, such as a turf's. */
export async function profileVoters(
  { services, member }: IndexReader,
  filters: Filters,
  {
    among,
    withPrecincts,
  }: { among?: Iterable<number>; withPrecincts?: boolean } = {},
): Promise<VoterSummary> {
  const index = await openIndex(services, member.campaignId);
  return summarize(
    evaluate(index, filters, services.now(), among),
    withPrecincts ? "precincts" : undefined,
  );
}
