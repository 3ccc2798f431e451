import { SUPPORT_LEVELS } from "@field/rules/platform/wording";
import { ageFromDigits, dateDigits } from "@field/rules/voters/age";
import type { Chosen, FilterName } from "@field/validators/map/filters";
import {
  AGE_BANDS,
  HISTORY_BANDS,
  SCORE_BANDS,
} from "@field/validators/map/map-options";
import type { FilterOptions } from "@field/validators/map/search";
import { OUTCOMES } from "@field/validators/platform/outcomes";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import type { Bitset } from "../columns/bitset";
import { countBits, countBoth, either, emptyBitset } from "../columns/bitset";
import { openBallots, openLanguages, openTags } from "../on-demand-columns";
import type { VoterIndex } from "../voter-index";
import type { Facet } from "./facets";
import {
  bandFacet,
  countEach,
  listFacet,
  selectAny,
  valueFacet,
} from "./facets";
import type { IndexedFilter } from "./filter-kinds";
import {
  anyOf,
  countSides,
  ranges,
  side,
  whileOpen,
  yesOrNo,
} from "./filter-kinds";
import { keptFilter } from "./kept-filter";

/** Saved lists are counted in the index's order. */
export type Counts = Omit<FilterOptions, "lists"> &
  Record<"inLists" | "notInLists", number[]>;

/** Where each filter is held, and how it is evaluated and counted. The app's half is `SHOWN_FILTERS`. */
export const INDEXED_FILTERS: {
  [Name in FilterName]: IndexedFilter<Chosen[Name], Counts[Name]>;
} = {
  precincts: whileOpen(anyOf(({ voters }) => valueFacet(voters.precinct))),
  districts: anyOf(({ voters }) => valueFacet(voters.district)),
  parties: anyOf(({ voters }) => valueFacet(voters.party)),
  genders: anyOf(({ voters }) => valueFacet(voters.gender)),
  age: ranges(({ voters }, { now }) => {
    const today = dateDigits(now.toISOString());
    return bandFacet(voters.birth, AGE_BANDS, {
      name: `years on ${today}`,
      of: (birth) => ageFromDigits(birth, today),
    });
  }),
  voteHistoryCount: ranges(({ voters }) =>
    bandFacet(voters.voteHistoryCount, HISTORY_BANDS),
  ),
  supportScore: ranges(({ voters }) =>
    bandFacet(voters.supportScore, SCORE_BANDS),
  ),
  hasPhone: yesOrNo(({ voters }) => voters.hasPhone.bits),
  alreadyVoted: yesOrNo(({ voters }) => voters.alreadyVoted.bits),
  statedSupport: anyOf(({ contacts }) =>
    valueFacet(contacts.statedSupport, SUPPORT_LEVELS),
  ),
  lastOutcomes: anyOf(({ contacts }) =>
    valueFacet(contacts.lastOutcome, OUTCOMES),
  ),
  quality: yesOrNo(({ contacts }) => contacts.quality.bits),
  contact: {
    select: ({ contacted, since }, { index }) => [
      { voters: side(index, contactedSince(index, since), contacted) },
    ],
    count: ({ index, among }, chosen) =>
      countSides(contactedSince(index, chosen?.since), among()),
  },
  answers: {
    select: (chosen, { index }) =>
      Object.entries(chosen).map(([key, options]) => ({
        part: key,
        voters: selectAny(index, answerFacet(index, key), options),
      })),
    count: ({ index, among }) =>
      index.contacts.questions.map(({ key, text, options }) => ({
        key,
        text,
        options: countEach(answerFacet(index, key, options), among(key)),
      })),
  },
  languages: whileOpen(
    anyOf((_, { columnOf }) => valueFacet(columnOf<string>())),
    openLanguages,
  ),
  tags: whileOpen(
    anyOf((_, { columnOf }) => listFacet(columnOf<string>())),
    openTags,
  ),
  fields: keptFilter,
  ballots: ballots(),
  inLists: membership(true),
  notInLists: membership(false),
};

export function contactedSince({ contacts }: VoterIndex, since = ""): Bitset {
  return contacts.lastContactDay.view(`since ${since}`, (day) => day >= since);
}

function answerFacet(
  { contacts, capacity }: VoterIndex,
  key: string,
  options: string[] = [],
): Facet<string> {
  const column = contacts.answers.get(key);
  if (column) return listFacet(column, options);
  const nobody = () => emptyBitset(capacity);
  return {
    select: nobody,
    known: nobody,
    count: () => options.map((value) => ({ value, count: 0 })),
  };
}

/** To the column, "none" is an unknown value. */
function ballots(): IndexedFilter<Chosen["ballots"], Counts["ballots"]> {
  const held = BALLOT_STATUSES.filter((status) => status !== "none");
  return {
    onDemand: {
      open: openBallots,
      partsOf: (chosen) => chosen.map(({ electionId }) => electionId),
    },
    select: (chosen, { index, columnOf }) =>
      chosen.map(({ electionId, statuses }) => ({
        part: electionId,
        voters: selectAny(
          index,
          valueFacet(columnOf(electionId)),
          statuses.map((status) => (status === "none" ? null : status)),
        ),
      })),
    count: ({ index, columnOf, among, isOpen }) =>
      index.elections.map(({ id, ...election }) => ({
        ...election,
        electionId: id,
        statuses: isOpen(id)
          ? countEach(
              valueFacet(columnOf<BallotStatus>(id), held),
              among(id),
            ).map(({ value, count }) => ({ value: value ?? "none", count }))
          : undefined,
      })),
  };
}

function membership(isIn: boolean): IndexedFilter<string[], number[]> {
  return {
    select(ids, { index }) {
      if (ids.length === 0) return [];
      const listed = index.lists
        .filter(({ id }) => ids.includes(id))
        .map(({ members }) => members.bits)
        .reduce(either, emptyBitset(index.capacity));
      return [{ voters: side(index, listed, isIn) }];
    },
    count({ index, among }) {
      const voters = among();
      const all = countBits(voters);
      return index.lists.map(({ members }) => {
        const listed = countBoth(voters, members.bits);
        return isIn ? listed : all - listed;
      });
    },
  };
}
