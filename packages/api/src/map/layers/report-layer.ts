import type { LayerReport } from "@field/validators/map/layers";

import { countBits } from "../voter-index/columns/bitset";
import { layerGeometry } from "../voter-index/layer-geometry";
import { findLayer, voterProblems } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";
import { describeFields } from "./describe-fields";
import { describeLayer } from "./list-layers";

const UNMATCHED_SHOWN = 200;

export async function reportLayer(
  index: VoterIndex,
  id: string,
): Promise<LayerReport> {
  const layer = findLayer(index, id);
  const { uploaded } = layer;
  const { unplaced, disagreeing } = voterProblems(index, layer);
  const linked = uploaded?.head.linkedTo;
  const counts = {
    placed: countBits(layer.column.known()),
    unplaced: countBits(unplaced),
    disagreeing: countBits(disagreeing),
    unmatchedValues: [...(linked ? index.voters[linked].inUse() : [])]
      .filter(([value]) => uploaded?.linkOf(value).areas.length === 0)
      .map(([value, voters]) => ({ value, voters }))
      .sort((a, b) => b.voters - a.voters || a.value.localeCompare(b.value))
      .slice(0, UNMATCHED_SHOWN),
  };
  const geometry =
    uploaded && (await layerGeometry(index.transact, uploaded.head.fileId));
  return {
    ...counts,
    layer: describeLayer(layer),
    fields: describeFields(index, geometry?.fields ?? []),
  };
}
