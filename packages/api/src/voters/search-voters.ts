import { z } from "zod";

import { BAD_CURSOR } from "@field/validators/pages";
import type { VoterPage, VoterSearch } from "@field/validators/voters";

import { refuse } from "../errors";
import type { Bitset, Evaluation, IndexReader, PageEnd } from "../voter-index";
import {
  bitsetOf,
  both,
  countBits,
  findLayer,
  matchText,
  pageOf,
  voterProblems,
  withFilters,
} from "../voter-index";
import { readVoters } from "./read-voters";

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
