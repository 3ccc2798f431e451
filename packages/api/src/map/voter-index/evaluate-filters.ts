import type { ChipId, Filters } from "@field/validators/map/filters";
import type { VoterSummary } from "@field/validators/map/search";

import type { Services } from "../../platform/services";
import { onlyCounting, ordinalsOf } from "./columns/bitset";
import { openIndex } from "./open-index";
import type { Evaluation } from "./reading/evaluate";
import { evaluate } from "./reading/evaluate";
import { openColumns } from "./reading/open-sources";
import type { OpenChip } from "./reading/summarize";
import { summarize } from "./reading/summarize";

/** A procedure's `ctx` will do. */
export interface IndexReader {
  services: Services;
  member: { campaignId: string };
}

interface Asked extends OpenChip {
  /** Only these ordinals, such as a turf's. */
  among?: Iterable<number>;
  /** On-demand columns to read, by their chips. */
  alsoOpen?: ChipId[];
  /** The reader awaits nothing and keeps no bitset, which makes it quicker. */
  figuresOnly?: boolean;
}

/** Brings the index up to date and reads from it. Never call this inside a transaction. */
export async function withFilters<Result>(
  { services, member }: IndexReader,
  filters: Filters,
  read: (evaluation: Evaluation) => Result,
  { among, openChip = "", alsoOpen = [], figuresOnly }: Asked = {},
): Promise<Result> {
  for (;;) {
    const index = await openIndex(services, member.campaignId);
    const columns = await openColumns(index, filters, [openChip, ...alsoOpen]);
    // Voters were added meanwhile, and the index has no room for them yet.
    if ([...columns.values()].some(({ size }) => size > index.capacity))
      continue;
    for (const column of columns.values())
      if (column.codes.length !== index.capacity) column.grow(index.capacity);
    const answer = (): Result =>
      read(evaluate({ index, columns, now: services.now() }, filters, among));
    return figuresOnly ? onlyCounting(answer) : answer();
  }
}

/** In ascending order. */
export function matchingOrdinals(
  reader: IndexReader,
  filters: Filters,
): Promise<Int32Array> {
  return withFilters(reader, filters, ({ matching }) => ordinalsOf(matching));
}

/** Counts only, with nothing about any one voter. */
export function profileVoters(
  reader: IndexReader,
  filters: Filters,
  asked: Asked = {},
): Promise<VoterSummary> {
  return withFilters(
    reader,
    filters,
    (evaluation) => summarize(evaluation, asked),
    { ...asked, figuresOnly: true },
  );
}
