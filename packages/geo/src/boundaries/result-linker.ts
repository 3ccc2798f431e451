import {
  precinctName,
  splitPrecinctName,
} from "@field/rules/voters/precinct-name";

import type { AreaLink } from "./area-linker";
import { areaLinker } from "./area-linker";
import type { LabelField } from "./label-fields";

/** The name needs three letters, since "101 B" is not precinct 101. */
const CODE_AND_NAME =
  /^(?:(?:precinct|prec|pct)\W*)?(\p{L}{0,2}\d[\w.-]*?)(?: ?[-:] ?| )(\p{L}.{2,})$/iu;

function partsOf(label: string): { code?: string; name?: string } {
  const [, code, name] = CODE_AND_NAME.exec(label) ?? [];
  // "2 Precinct 5" is a ward and its precinct.
  return name && !/\b(precinct|pct|ward|ed)\W*\d/i.test(name)
    ? { code, name }
    : {};
}

/** Like `areaLinker`, for results files. They give a precinct's code and name, as "1 South Milton", where shapes have one, or the reverse. */
export function resultLinker(
  names: (string | undefined)[],
  fields: LabelField[],
): (label: string, county: string) => AreaLink | undefined {
  const whole = areaLinker(names, fields);
  const byPart = (["code", "name"] as const).map((part) =>
    areaLinker(
      names.map((name = "") => {
        const { code, within } = splitPrecinctName(name);
        const text = partsOf(code)[part];
        return text && precinctName(text, within);
      }),
      fields,
    ),
  );
  return (label, county) => {
    const { code, name } = partsOf(label);
    return [
      ...[label, code, name].map((text) =>
        text ? whole(precinctName(text, county)) : undefined,
      ),
      ...byPart.map((link) => link(precinctName(label, county))),
    ].find((link) => link?.areas.length === 1);
  };
}
