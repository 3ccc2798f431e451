import { BAD_CURSOR } from "@field/validators/pages";
import type { VoterPage, VoterSearch } from "@field/validators/voters";

import { refuse } from "../errors";
import type { Bitset, Evaluation, IndexReader } from "../voter-index";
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

export async function searchVoters(
  reader: IndexReader,
  search: VoterSearch,
): Promise<VoterPage> {
  const { sort, descending, limit, cursor } = search;
  const after = cursor ? Number(cursor) : undefined;
  const { index, ordinals, total } = await withFilters(
    reader,
    search.filters,
    (evaluation) => {
      const { index } = evaluation;
      if (after !== undefined && after >= index.capacity) {
        throw refuse("BAD_REQUEST", BAD_CURSOR);
      }
      const set = narrowed(evaluation, search);
      // One more than asked for shows whether another page follows.
      const ordinals = pageOf(index.voters, set, {
        sort,
        descending,
        after,
        limit: limit + 1,
      });
      return { index, ordinals, total: countBits(set) };
    },
  );

  const page = ordinals.slice(0, limit);
  return {
    voters: await index.transact((scope) => readVoters(scope, page), {
      readOnly: true,
    }),
    total,
    nextCursor: ordinals.length > limit ? String(page.at(-1)) : null,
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
