// The filters that have a chip for each of a campaign's kept columns or elections.

import type { Chosen, FieldFilter } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";
import { isValues } from "@field/validators/map/map-options";
import type { FilterOptions } from "@field/validators/map/search";
import type { BallotStatus } from "@field/validators/voters/ballot-options";
import { BALLOT_LABELS } from "@field/validators/voters/ballot-options";

import { counted } from "../platform/wording";
import { dayText } from "../voters/kept-values";
import type { FilterNames, ShownFilter } from "./filter-kinds";
import { anyOf, partOf, ranges, withPart } from "./filter-kinds";
import { bandText, joined, quoted } from "./filter-wording";

/** A state's file brings dozens of each. Those after the first few are found by name. */
const MOST_IN_ROW = 4;

type Cell = string | number;

function daysText({ min, max }: Band<Cell>): string {
  return bandText(
    { min: min && dayText(min), max: max && dayText(max) },
    "later",
    "earlier",
  );
}

function keptColumn({
  key,
  label,
  kind,
}: FilterNames["fields"][number]): ShownFilter<FieldFilter> {
  const countsOf = ({ fields }: FilterOptions) =>
    fields.find((field) => field.key === key);
  const wording = {
    title: label,
    clause: (words: string[]) =>
      `have ${quoted(label)} of ${joined(words, "or")}`,
    unknown: `have no ${quoted(label)}`,
  };
  const byValue = anyOf<Cell>({
    ...wording,
    counts: (all) => countsOf(all)?.values,
  });
  const byRange = ranges<Cell>(
    {
      ...wording,
      counts: (all) => countsOf(all)?.bands,
      word: (band) => (kind === "date" ? daysText(band) : bandText(band)),
    },
    kind === "date" ? "date" : "number",
  );
  return {
    chips(chosen, all, change) {
      const filter =
        chosen ?? (kind === "number" || kind === "date" ? [] : { values: [] });
      if (!isValues(filter)) return byRange.chips(filter, all, change);
      const more = countsOf(all)?.more;
      return byValue
        .chips(filter.values, all, (values) => change(values && { values }))
        .map((chip) =>
          more
            ? {
                ...chip,
                hint: `Search to see ${counted(more, "other value")}.`,
              }
            : chip,
        );
    },
    clauses: (filter, names) =>
      isValues(filter)
        ? byValue.clauses(filter.values, names)
        : byRange.clauses(filter, names),
  };
}

export const keptColumns: ShownFilter<Chosen["fields"]> = {
  chips: (chosen, counts, change) =>
    counts.fields.flatMap((field, at) =>
      keptColumn(field)
        .chips(partOf(chosen, field.key), counts, (next) =>
          change(withPart(chosen, field.key, next)),
        )
        .map((chip) => ({
          ...chip,
          part: field.key,
          isRare: at >= MOST_IN_ROW,
        })),
    ),
  clauses: (chosen, names) =>
    Object.entries(chosen).flatMap(([key, filter]) =>
      keptColumn(
        names.fields.find((field) => field.key === key) ?? {
          key,
          label: key,
          kind: "text",
        },
      ).clauses(filter, names),
    ),
};

const BALLOT_CLAUSES: Record<BallotStatus, string> = {
  none: "have no ballot",
  requested: "requested a ballot",
  sent: "were sent a ballot",
  accepted: "voted",
  rejected: "have a ballot that needs curing",
};

export const ballots: ShownFilter<Chosen["ballots"]> = {
  chips: (chosen = [], counts, change) =>
    counts.ballots.flatMap(({ electionId, name, current, statuses }, at) => {
      const own = chosen.find((each) => each.electionId === electionId);
      const others = chosen.filter((each) => each.electionId !== electionId);
      return anyOf<BallotStatus>({
        title: current ? "Ballot" : name,
        counts: () => statuses,
        word: (status) => BALLOT_LABELS[status],
      })
        .chips(own?.statuses, counts, (ticked) => {
          const next = ticked
            ? [
                ...others,
                {
                  electionId,
                  statuses: ticked.filter((status) => status !== null),
                },
              ]
            : others;
          return change(next.length ? next : undefined);
        })
        .map((chip) => ({
          ...chip,
          part: electionId,
          isRare: at >= MOST_IN_ROW,
          hint: current ? `In ${name}.` : undefined,
        }));
    }),
  clauses: (chosen, names) =>
    chosen
      .filter(({ statuses }) => statuses.length > 0)
      .map(({ electionId, statuses }) => {
        const name = names.ballots.find(
          (each) => each.electionId === electionId,
        )?.name;
        const did = joined(
          statuses.map((status) => BALLOT_CLAUSES[status]),
          "or",
        );
        const either = statuses.length > 1 ? "either " : "";
        return `${either}${did} in ${name ? quoted(name) : "a deleted election"}`;
      }),
};
