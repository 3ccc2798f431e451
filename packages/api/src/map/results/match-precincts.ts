import { maxBy } from "es-toolkit";

import type { LabelField } from "@field/geo/boundaries/label-fields";
import { resultLinker } from "@field/geo/boundaries/result-linker";

import { unreadable } from "../../platform/parsing/table-limits";
import { layerGeometry } from "../voter-index/layer-geometry";
import type { AreaLayer } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";
import type { FilePrecinct } from "./read-results";

/** Row numbers and the like would match any numbered precincts, wrongly. */
const NAMES_PRECINCTS = /prec|pct|vtd|name/i;

interface Match {
  precinct: FilePrecinct;
  area: number;
}

function matchesBy(
  names: (string | undefined)[],
  fields: LabelField[],
  precincts: FilePrecinct[],
): Match[] {
  const linkOf = resultLinker(names, fields);
  const links = precincts.flatMap((precinct) => {
    const link = linkOf(precinct.label, precinct.county);
    return link ? { precinct, area: link.areas[0]!, sure: link.sure } : [];
  });
  // Where the shapes name their county, the same code in another county is another precinct.
  const sure = links.filter((link) => link.sure);
  return sure.length > 0 ? sure : links;
}

const areasFound = (matches: Match[]): number =>
  new Set(matches.map(({ area }) => area)).size;

function checkOneCountyEach(matches: Match[]): void {
  const first = new Map<number, FilePrecinct>();
  for (const { precinct, area } of matches) {
    const { county, label } = first.get(area) ?? precinct;
    if (county.toLowerCase() !== precinct.county.toLowerCase())
      throw unreadable(
        `Both ${county} and ${precinct.county} have a precinct like "${label}", and the layer does not name its county. Keep only your county's rows.`,
      );
    first.set(area, precinct);
  }
}

/** The id of the area that each precinct names. The layer's labels decide, unless they find under half of what another field does. */
export async function matchPrecincts(
  index: VoterIndex,
  layer: AreaLayer,
  precincts: FilePrecinct[],
): Promise<Map<FilePrecinct, string>> {
  const [areas, head] = [layer.areas(), layer.uploaded?.head];
  const { fields } = head
    ? await layerGeometry(index.transact, head.fileId)
    : { fields: [] };
  const labels =
    fields.find(({ name }) => name === head?.labelField)?.values ??
    areas.map(({ label }) => label);
  const byLabel = matchesBy(labels, fields, precincts);
  const others =
    areasFound(byLabel) * 2 >= Math.min(areas.length, precincts.length)
      ? []
      : fields
          .filter(({ name }) => NAMES_PRECINCTS.test(name))
          .map(({ values }) => matchesBy(values, fields, precincts))
          .filter((matches) => areasFound(matches) > areasFound(byLabel) * 2);
  const matches = maxBy(others, areasFound) ?? byLabel;
  checkOneCountyEach(matches);
  return new Map(
    matches.map(({ precinct, area }) => [precinct, areas[area]!.id]),
  );
}
