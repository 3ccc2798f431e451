import { nameCase } from "@field/rules/platform/name-case";

const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?$/i;
const FIRST_AND_LAST =
  /^(\S+) (?:.*? )??((?:(?:de|del|la|van|von|der|di|st\.?) ){0,4}\S+)$/i;

/** From two columns, or else from "Ana M Ruiz" or "RUIZ, ANA M". */
export function readName(
  first: string,
  last: string,
  full: string,
): { firstName: string; lastName: string } {
  if (first || last || !full)
    return { firstName: nameCase(first), lastName: nameCase(last) };
  const name = nameCase(full.replace(SUFFIX, ""));
  const [, surname, given] = /^([^,]+), ?(\S+)/.exec(name) ?? [];
  const [, firstName = "", lastName = name] = FIRST_AND_LAST.exec(name) ?? [];
  return { firstName: given ?? firstName, lastName: surname ?? lastName };
}
