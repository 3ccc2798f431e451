import { BALLOT_FILES } from "../ballots/ballot-layouts";
import { headerKey } from "./header-words";
import { HISTORY_FILES } from "./history-files";
import type { Layout } from "./layout";
import { STATES_WITH_HEADERS } from "./states-with-headers";
import { STATES_WITHOUT_HEADERS } from "./states-without-headers";
import { VENDORS } from "./vendors";

const LAYOUTS = [
  ...BALLOT_FILES,
  ...STATES_WITH_HEADERS,
  ...STATES_WITHOUT_HEADERS,
  ...HISTORY_FILES,
  ...VENDORS,
];

/** The alternatives in a field's source, each as the header keys that it joins. */
export const alternatives = (source: string): string[][] =>
  source.split("|").map((joined) => joined.split("+").map(headerKey));

export function layoutById(id: string | null): Layout | undefined {
  return LAYOUTS.find((layout) => layout.id === id);
}

export function recognizeLayout(columns: string[]): Layout | undefined {
  const keys = new Set(columns.map(headerKey));
  return LAYOUTS.find(({ signature }) =>
    alternatives(signature).some((all) => all.every((key) => keys.has(key))),
  );
}

/** Names the columns of a state file that has no header row. */
export function headerlessNames(
  width: number,
  rows: string[][],
): string[] | undefined {
  return LAYOUTS.flatMap(({ headerless }) => headerless ?? []).find(
    ({ names, tell: [column, pattern] }) =>
      names.length === width &&
      rows.filter((cells) => pattern.test(cells[column - 1] ?? "")).length >
        rows.length / 2,
  )?.names;
}
