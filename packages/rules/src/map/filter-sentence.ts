import type { Filters } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { counted, SUPPORT_WORDS } from "../platform/wording";

/** The names of what a filter holds only by id or key. */
export interface FilterNames {
  areas?: ReadonlyMap<string, { name: string }>;
  lists: readonly { id: string; name: string }[];
  answers: readonly { key: string; text: string }[];
}

const MOST_NAMED = 3;

/** "25 to 34", "65 or more", "24 or less", "3". */
export function bandText(
  { min, max }: Band,
  more = "more",
  less = "less",
): string {
  if (min === undefined) return `${max} or ${less}`;
  if (max === undefined) return `${min} or ${more}`;
  return min === max ? `${min}` : `${min} to ${max}`;
}

export function ageText(band: Band): string {
  return bandText(band, "older", "younger");
}

function joined(parts: readonly string[], word: string): string {
  if (parts.length <= 2) return parts.join(` ${word} `);
  return `${parts.slice(0, -1).join(", ")}, ${word} ${parts.at(-1)}`;
}

function placeText({ areaIds = [], shapes = [] }: Filters, names: FilterNames) {
  const labels =
    areaIds.length <= MOST_NAMED
      ? areaIds.map((id) => names.areas?.get(id)?.name)
      : [undefined];
  const areas = labels.every((label) => label !== undefined)
    ? labels
    : [counted(areaIds.length, "selected area")];
  const drawn =
    shapes.length === 1 ? "a drawn shape" : `${shapes.length} drawn shapes`;
  return joined(shapes.length ? [...areas, drawn] : areas, "and");
}

function dayText(date: string): string {
  return new Date(date).toLocaleDateString("en-US", {
    dateStyle: "medium",
    timeZone: "UTC",
  });
}

/** Each gives a clause that follows "who", or nothing where its filter limits nothing. */
function anyOf<Value>(
  lead: string,
  values: readonly Value[] = [],
  word: (value: Value) => string = String,
) {
  return values.length > 0 && `${lead} ${joined(values.map(word), "or")}`;
}

function within(band: Band | undefined, clause: (band: Band) => string) {
  return !!band && (band.min ?? band.max) !== undefined && clause(band);
}

function either(value: boolean | undefined, yes: string, no: string) {
  return value !== undefined && (value ? yes : no);
}

function filedIn(noun: string, values: readonly string[] = []) {
  return values.length > MOST_NAMED
    ? `are registered in one of ${values.length} ${noun}s`
    : anyOf(`are registered in ${noun}`, values);
}

/** The filter as one plain sentence. */
export function filterSentence(filters: Filters, names: FilterNames): string {
  const quoted = (text: string) => `“${text}”`;
  const list = (id: string) => {
    const name = names.lists.find((each) => each.id === id)?.name;
    return name ? quoted(name) : "a deleted list";
  };
  const since = filters.contact?.since
    ? ` since ${dayText(filters.contact.since)}`
    : "";
  const clauses = [
    filedIn("district", filters.districts),
    filedIn("precinct", filters.precincts),
    anyOf("are registered", filters.parties),
    anyOf("are", filters.genders, (value) => value.toLowerCase()),
    within(filters.age, (band) => `are aged ${ageText(band)}`),
    within(
      filters.voteHistoryCount,
      (band) =>
        `voted in ${bandText(band, "more", "fewer")} of the elections on file`,
    ),
    within(
      filters.supportScore,
      (band) => `have a support score of ${bandText(band)}`,
    ),
    either(filters.hasPhone, "have a phone", "have no phone"),
    anyOf("told us", filters.statedSupport, (level) =>
      quoted(SUPPORT_WORDS[level]!),
    ),
    either(
      filters.contact?.contacted,
      `have been contacted${since}`,
      `have not been contacted${since}`,
    ),
    anyOf("were last logged as", filters.lastOutcomes, (outcome) =>
      quoted(OUTCOME_WORDS[outcome]),
    ),
    ...Object.entries(filters.answers ?? {}).map(([key, answers]) => {
      const answered = anyOf("answered", answers, quoted);
      return (
        answered &&
        `${answered} to ${quoted(names.answers.find((each) => each.key === key)?.text ?? key)}`
      );
    }),
    either(
      filters.quality,
      "had a quality conversation",
      "have had no quality conversation",
    ),
    either(filters.alreadyVoted, "have already voted", "have not voted yet"),
    anyOf("are in", filters.inLists, list),
    anyOf("are not in", filters.notInLists, list),
  ].filter((clause) => clause !== false);

  const place = placeText(filters, names);
  const subject = clauses.length ? "Voters" : "All voters";
  const who = joined(clauses, "and");
  return `${subject}${place && ` in ${place}`}${who && ` who ${who}`}.`;
}
