import type { ShadingMetric } from "@field/validators/map/map-options";
import type { AreaShading } from "@field/validators/map/search";

import type { Bitset } from "../columns/bitset";
import { both, ordinalsOf } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import type { AreaLayer } from "./area-layers";
import { byAreaId } from "./area-layers";
import type { Evaluation } from "./evaluate";
import { contactedSince } from "./indexed-filters";

type PerArea = Map<string, number>;

export function shadeAreas(
  { index, lifting }: Evaluation,
  layer: AreaLayer,
  metric: ShadingMetric,
): AreaShading {
  const { column } = layer;
  const { supportScore } = index.voters;
  const voters = lifting("selection");
  const [matching, total] = [column.tally(voters), column.inUse()];
  const tallyAmong = (set: Bitset): PerArea => column.tally(both(voters, set));
  const counts = (tally: PerArea) =>
    byAreaId(layer, (area) => tally.get(area) ?? 0);
  const ratios = (part: PerArea, whole: PerArea) =>
    byAreaId(layer, (area) =>
      whole.get(area)
        ? Math.round((1e4 * part.get(area)!) / whole.get(area)!) / 1e4
        : null,
    );

  const values: Record<ShadingMetric, () => AreaShading["values"]> = {
    matching: () => counts(matching),
    share: () => ratios(matching, total),
    support: () =>
      ratios(
        sumByArea(column, supportScore, voters),
        tallyAmong(supportScore.known()),
      ),
    coverage: () => ratios(tallyAmong(contactedSince(index)), matching),
    quality: () => counts(tallyAmong(index.contacts.quality.bits)),
  };
  return {
    matching: counts(matching),
    total: counts(total),
    values: values[metric](),
  };
}

function sumByArea(
  areas: ValueColumn<string>,
  amounts: ValueColumn<number>,
  voters: Bitset,
): PerArea {
  const sums = new Float64Array(areas.values.length);
  for (const ordinal of ordinalsOf(voters)) {
    sums[areas.codes[ordinal]!]! += amounts.get(ordinal) ?? 0;
  }
  return areas.byValue(sums);
}
