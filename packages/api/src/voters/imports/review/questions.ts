import type {
  DateOrder,
  SupportScale,
} from "@field/validators/voters/import-fields";
import type { ImportQuestion } from "@field/validators/voters/imports";

import { readDate } from "../cells/read-date";
import { scoreValue, TOP_OF_SHORT_SCALES } from "../cells/read-values";
import { hasHouseNumber } from "../layouts/cell-looks";
import { personReader } from "../rows/person-reader";
import type { RowPlan } from "../rows/row-plan";

const ADDRESSES_JUDGED = 500;

type Asking<Key> = Extract<ImportQuestion, { key: Key }>;

const longDate = (date: string): string =>
  new Date(date).toLocaleDateString("en-US", {
    dateStyle: "long",
    timeZone: "UTC",
  });

/** The order of day and month where the sample or the layout shows it, or the question. Undefined if the sample has nothing to ask about. */
export function settleDateOrder(
  plan: RowPlan,
  sample: string[][],
): DateOrder | Asking<"dateOrder"> | undefined {
  const field = plan.dateField;
  const readings = sample
    .map((row) => plan.cellOf(row, field))
    .map((cell) => ({
      cell,
      month: readDate(cell, "month_first", plan.thisYear),
      day: readDate(cell, "day_first", plan.thisYear),
    }));
  const provesMonth = readings.some(({ month, day }) => month && !day);
  const provesDay = readings.some(({ month, day }) => day && !month);
  if (provesMonth !== provesDay)
    return provesMonth ? "month_first" : "day_first";
  const open = readings.find(({ month, day }) => month && day && month !== day);
  if (!open || plan.layout?.dateOrder) return plan.layout?.dateOrder;
  return {
    key: "dateOrder",
    text: `In "${plan.mapping[field]![0]}", which day is ${open.cell}?`,
    options: [
      { value: "month_first", label: `${longDate(open.month!)} (month first)` },
      { value: "day_first", label: `${longDate(open.day!)} (day first)` },
    ],
  };
}

/** Scores above 5 can only be out of 100. Tools disagree about the rest. Undefined if the sample has no score to go by. */
export function settleSupportScale(
  plan: RowPlan,
  sample: string[][],
): SupportScale | Asking<"supportScale"> | undefined {
  const scores = sample.flatMap(
    (row) => scoreValue(plan.cellOf(row, "supportScore")) ?? [],
  );
  const highest = scores.reduce((most, score) => Math.max(most, score), 0);
  if (highest === 0) return undefined;
  if (highest > TOP_OF_SHORT_SCALES) return "percent";
  return {
    key: "supportScale",
    text: `"${plan.mapping.supportScore![0]}" goes up to ${highest}. How does it show support?`,
    options: [
      { value: "five_is_strong", label: "1 to 5, and 5 is strong support" },
      { value: "one_is_strong", label: "1 to 5, and 1 is strong support" },
      ...(highest <= 1
        ? [
            {
              value: "fraction" as const,
              label: "0 to 1, and 1 is strong support",
            },
          ]
        : []),
      { value: "percent", label: "0 to 100, and these are all low" },
    ],
  };
}

/** Most often the house number is in a column that nobody has chosen. */
export function askHouseNumbers(
  plan: RowPlan,
  sample: string[][],
): Asking<"houseNumbers"> | undefined {
  if (!plan.mapping.address) return undefined;
  const addresses = sample
    .filter((_, at) => at % Math.ceil(sample.length / ADDRESSES_JUDGED) === 0)
    .map(personReader(plan))
    .flatMap(({ home, leftOut }) => (!leftOut && home.address) || []);
  const without = addresses.filter((address) => !hasHouseNumber(address));
  if (without.length <= addresses.length / 2) return undefined;
  return {
    key: "houseNumbers",
    text: `Most addresses, such as "${without[0]}", have no house number or no street. If that is in another column, add it to Home address.`,
    options: [
      { value: "none", label: "The file has none; import them as they are" },
    ],
  };
}
