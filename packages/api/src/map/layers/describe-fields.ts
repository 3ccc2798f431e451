import { areaLinker } from "@field/geo/boundaries/area-linker";
import type { LabelField } from "@field/geo/boundaries/label-fields";
import type { LayerField } from "@field/validators/map/layers";
import { LAYER_KINDS } from "@field/validators/platform/enums";

import { refuse } from "../../platform/errors";
import type { VoterIndex } from "../voter-index/voter-index";

const SAMPLES = 4;
/** A link is proposed when this share of the column's values, or of the areas, finds a match. */
const SHARE_TO_PROPOSE = 0.6;

/** The fields with sample labels and any link that they allow, the best guess first. */
export function describeFields(
  index: VoterIndex,
  fields: LabelField[],
): LayerField[] {
  const described = fields.map((field) => ({
    name: field.name,
    samples: [...new Set(field.values)]
      .filter((value) => value !== undefined)
      .slice(0, SAMPLES),
    distinct: field.distinct,
    link: proposeLink(index, field, fields),
  }));
  const mostMatched = Math.max(
    ...described.map(({ link }) => link?.matched ?? 0),
  );
  // A field that both names the areas and links to the voters beats one that only reads well.
  const best = described.find(
    ({ link, distinct }) =>
      link?.matched === mostMatched && distinct >= described[0]!.distinct * 0.9,
  );
  return best
    ? [best, ...described.filter((field) => field !== best)]
    : described;
}

function proposeLink(
  index: VoterIndex,
  field: LabelField,
  fields: LabelField[],
): LayerField["link"] {
  const linkOf = areaLinker(field.values, fields);
  const links = LAYER_KINDS.map((column) => {
    const values = [...index.voters[column].inUse().keys()];
    const matched = values.filter(
      (value) => linkOf(value).areas.length > 0,
    ).length;
    return { column, matched, values: values.length };
  });
  const fit = ({ matched, values }: (typeof links)[number]): number =>
    matched / Math.max(1, values, field.distinct);
  return (
    links
      .filter(
        ({ matched, values }) =>
          matched > 0 &&
          matched >= SHARE_TO_PROPOSE * Math.min(values, field.distinct),
      )
      .sort((a, b) => fit(b) - fit(a))[0] ?? null
  );
}

export function checkLabelField(fields: LabelField[], name: string): void {
  if (fields.some((field) => field.name === name)) return;
  const names = fields.slice(0, 12).map((field) => field.name);
  throw refuse(
    "BAD_REQUEST",
    `This file has no field "${name}". Its fields are: ${names.join(", ") || "none"}.`,
  );
}
