import { nameCase } from "@field/rules/platform/name-case";

const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?(?=,|$)/i;
const FIRST_AND_LAST =
  /^(\S+) (?:.*? )??((?:(?:de|del|la|van|von|der|di|st\.?) ){0,4}\S+)$/i;

/** From two columns, or else from "Ana M Ruiz" or "RUIZ, ANA M". A suffix written in any of them is parted from it. */
export function readName(
  first: string,
  last: string,
  full: string,
): { firstName: string; lastName: string; suffix: string } {
  const suffix =
    (SUFFIX.exec(last) ?? SUFFIX.exec(first) ?? SUFFIX.exec(full))?.[1] ?? "";
  const bare = (cell: string): string =>
    nameCase(suffix ? cell.replace(SUFFIX, "") : cell);
  if (first || last || !full)
    return { firstName: bare(first), lastName: bare(last), suffix };
  const name = bare(full);
  const [, surname, given] = /^([^,]+), ?(\S+)/.exec(name) ?? [];
  const [, firstName = "", lastName = name] = FIRST_AND_LAST.exec(name) ?? [];
  return {
    firstName: given ?? firstName,
    lastName: surname ?? lastName,
    suffix,
  };
}
