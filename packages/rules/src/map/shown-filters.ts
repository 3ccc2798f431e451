import type { Chosen, FilterName } from "@field/validators/map/filters";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { languageName } from "../platform/spoken-languages";
import { SUPPORT_WORDS } from "../platform/wording";
import { dayText } from "../voters/kept-values";
import type { ShownFilter } from "./filter-kinds";
import { anyOf, partOf, ranges, withPart, yesOrNo } from "./filter-kinds";
import { bandText, joined, MOST_NAMED, quoted } from "./filter-wording";
import { ballots, keptColumns } from "./record-filters";

const or = (words: string[]): string => joined(words, "or");

/** Every filter's chip and wording, in the order of the chips. The server's half is `INDEXED_FILTERS`. */
export const SHOWN_FILTERS: {
  [Name in FilterName]: ShownFilter<Chosen[Name]>;
} = {
  parties: anyOf({
    title: /* i18n */ "Party",
    counts: ({ parties }) => parties,
    clause: (words) => `are registered ${or(words)}`,
  }),
  age: ranges({
    title: /* i18n */ "Age",
    counts: ({ age }) => age,
    word: (band) => bandText(band, "older", "younger"),
    clause: (words) => `are aged ${or(words)}`,
  }),
  genders: anyOf({
    title: "Gender",
    counts: ({ genders }) => genders,
    clause: (words) => `are ${or(words).toLowerCase()}`,
  }),
  supportScore: ranges({
    title: /* i18n */ "Support score",
    counts: ({ supportScore }) => supportScore,
    word: (band) => bandText(band),
    clause: (words) => `have a support score of ${or(words)}`,
  }),
  voteHistoryCount: ranges({
    title: "Vote history",
    counts: ({ voteHistoryCount }) => voteHistoryCount,
    word: (band) => bandText(band, "more", "fewer"),
    clause: (words) => `voted in ${or(words)} of the elections on file`,
  }),
  districts: anyOf({
    title: "District",
    counts: ({ districts }) => districts,
    clause: (words) => registeredIn("district", words),
  }),
  precincts: anyOf({
    title: "Precinct",
    counts: ({ precincts }) => precincts,
    clause: (words) => registeredIn("precinct", words),
  }),
  languages: anyOf({
    title: "Language",
    counts: ({ languages }) => languages,
    word: (tag) => languageName(tag),
    clause: (words) => `speak ${or(words)}`,
  }),
  tags: anyOf({
    title: "Tag",
    counts: ({ tags }) => tags,
    clause: (words) => `are tagged ${or(words.map(quoted))}`,
    unknown: "have no tag",
    whenEmpty: "Tag a voter or a saved list, and the tag will appear here.",
  }),
  hasPhone: yesOrNo({
    title: "Phone",
    counts: ({ hasPhone }) => hasPhone,
    yes: ["Has a phone", "have a phone"],
    no: ["No phone", "have no phone"],
  }),
  contact: contact(),
  statedSupport: anyOf({
    title: /* i18n */ "Stated support",
    counts: ({ statedSupport }) => statedSupport,
    word: (level) => SUPPORT_WORDS[level]!,
    clause: (words) => `told us ${or(words.map(quoted))}`,
    unknown: "have not told us their support",
  }),
  lastOutcomes: anyOf({
    title: "Last outcome",
    counts: ({ lastOutcomes }) => lastOutcomes,
    word: (outcome) => OUTCOME_WORDS[outcome],
    clause: (words) => `were last logged as ${or(words.map(quoted))}`,
    unknown: "have never been tried",
  }),
  answers: surveyAnswers(),
  quality: yesOrNo({
    title: "Quality conversation",
    counts: ({ quality }) => quality,
    yes: ["Had one", "had a quality conversation"],
    no: ["None yet", "have had no quality conversation"],
  }),
  alreadyVoted: yesOrNo({
    title: "Already voted",
    counts: ({ alreadyVoted }) => alreadyVoted,
    yes: ["Voted", "have already voted"],
    no: ["Not yet", "have not voted yet"],
  }),
  ballots,
  inLists: membership("In list", "in", "are in"),
  notInLists: membership("Not in list", "notIn", "are not in"),
  fields: keptColumns,
};

export const FILTER_NAMES = Object.keys(SHOWN_FILTERS) as FilterName[];

function registeredIn(noun: string, words: string[]): string {
  return words.length > MOST_NAMED
    ? `are registered in one of ${words.length} ${noun}s`
    : `are registered in ${noun} ${or(words)}`;
}

function contact(): ShownFilter<Chosen["contact"]> {
  const { chips, clauses } = yesOrNo({
    title: "Contact",
    counts: (options) => options.contact,
    yes: ["Contacted", "have been contacted"],
    no: ["Not contacted", "have not been contacted"],
  });
  return {
    chips: (chosen, counts, change) =>
      chips(chosen?.contacted, counts, (contacted) =>
        change(contacted === undefined ? undefined : { ...chosen, contacted }),
      ),
    clauses: ({ contacted, since }, names) =>
      clauses(contacted, names).map((clause) =>
        since ? `${clause} since ${dayText(since)}` : clause,
      ),
  };
}

function surveyAnswers(): ShownFilter<Chosen["answers"]> {
  const question = (key: string, text = key) =>
    anyOf({
      title: text,
      counts: ({ answers }) =>
        answers.find((each) => each.key === key)?.options,
      clause: (words) => `answered ${or(words.map(quoted))} to ${quoted(text)}`,
      unknown: `have not answered ${quoted(text)}`,
    });
  return {
    chips: (chosen, counts, change) => [
      {
        title: "Survey answer",
        groups: counts.answers.flatMap(({ key, text }) =>
          question(key, text)
            .chips(partOf(chosen, key), counts, (next) =>
              change(withPart(chosen, key, next)),
            )
            .map(({ title, groups }) => ({ title, ...groups[0]! })),
        ),
        cleared: change(undefined),
        hint: counts.answers.length
          ? undefined
          : "Write a script with a question, and its answers will appear here.",
      },
    ],
    clauses: (chosen, names) =>
      Object.entries(chosen).flatMap(([key, answers]) => {
        const text = names.answers.find((each) => each.key === key)?.text;
        return question(key, text).clauses(answers, names);
      }),
  };
}

function membership(
  title: string,
  side: "in" | "notIn",
  lead: string,
): ShownFilter<string[]> {
  const deleted = "A deleted list";
  const inSentence = (name: string) =>
    name === deleted ? name.toLowerCase() : quoted(name);
  const { chips, clauses } = anyOf({
    title,
    counts: ({ lists }) =>
      lists.map((list) => ({ value: list.id, count: list[side] })),
    word: (id, { lists }) =>
      lists.find((list) => list.id === id)?.name ?? deleted,
    clause: (words) => `${lead} ${or(words.map(inSentence))}`,
    whenEmpty: "Save a list first.",
  });
  return {
    chips: (chosen, counts, change) =>
      chips(chosen, counts, (ids) => change(ids?.filter((id) => id !== null))),
    clauses,
  };
}
