import { z } from "zod";

import type { VoterPage, VoterSearch } from "@field/validators/map/search";
import { BAD_CURSOR } from "@field/validators/platform/pages";

import { refuse } from "../../platform/errors";
import { readVoters } from "../../voters";
import type { Bitset } from "../voter-index/columns/bitset";
import { bitsetOf, both, countBits } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { withFilters } from "../voter-index/evaluate-filters";
import { findLayer, voterProblems } from "../voter-index/reading/area-layers";
import type { Evaluation } from "../voter-index/reading/evaluate";
import { matchText } from "../voter-index/reading/match-text";
import type { PageEnd } from "../voter-index/reading/page-of";
import { pageOf } from "../voter-index/reading/page-of";

const pageEndSchema = z.object({
  ordinal: z.int(),
  sortedBy: z.number().or(z.array(z.string().nullable())).nullable(),
});

function toCursor(end: PageEnd): string {
  return Buffer.from(JSON.stringify(end)).toString("base64url");
}

function fromCursor(cursor: string): PageEnd {
  try {
    return pageEndSchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw refuse("BAD_REQUEST", BAD_CURSOR);
  }
}

export async function searchVoters(
  reader: IndexReader,
  search: VoterSearch,
): Promise<VoterPage> {
  const { sort, descending, limit, cursor } = search;
  const after = cursor ? fromCursor(cursor) : undefined;
  const { index, ordinals, next, total } = await withFilters(
    reader,
    search.filters,
    (evaluation) => {
      const { index } = evaluation;
      const set = narrowed(evaluation, search);
      const page = pageOf(index.voters, set, {
        sort,
        descending,
        after,
        limit,
      });
      return { index, ...page, total: countBits(set) };
    },
  );

  return {
    voters: await index.transact((scope) => readVoters(scope, ordinals), {
      readOnly: true,
    }),
    total,
    nextCursor: next && toCursor(next),
  };
}

function narrowed(
  { index, matching }: Evaluation,
  { ordinals, problem, text }: VoterSearch,
): Bitset {
  let set = matching;
  if (ordinals) set = both(set, bitsetOf(ordinals, index.capacity));
  if (problem)
    set = both(
      set,
      voterProblems(index, findLayer(index, problem.layerId))[problem.kind],
    );
  return text ? matchText(index, set, text) : set;
}
