import type { Layer, LayerList } from "@field/validators/map/layers";

import { countBits, ordinalsOf } from "../voter-index/columns/bitset";
import type { AreaLayer } from "../voter-index/reading/area-layers";
import { areaLayers } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";

/** The share of voters at each edge that the first view leaves out, so that one stray pin cannot spoil it. */
const STRAY_SHARE = 0.001;
const BOUNDS_SAMPLE = 20_000;

export function describeLayer({
  info,
  revision,
  column,
  uploaded,
}: AreaLayer): Layer {
  return {
    ...info,
    revision: revision(),
    areaCount: uploaded?.areas.length ?? column.inUse().size,
  };
}

/** The uploaded layers, then an approximate one for each kind that has values but no upload, then the chosen columns. */
export function offeredLayers(index: VoterIndex): AreaLayer[] {
  const uploadedKinds = new Set<string>(
    index.layers.map(({ head }) => head.kind),
  );
  return areaLayers(index).filter(
    ({ info, column, uploaded }) =>
      uploaded ??
      info.fieldKey ??
      (!uploadedKinds.has(info.kind) && column.inUse().size > 0),
  );
}

export function listLayers(index: VoterIndex): LayerList {
  return {
    layers: offeredLayers(index).map(describeLayer),
    voters: countBits(index.voters.active.bits),
    zipOnlyVoters: countBits(index.voters.zip.known()),
    bounds: voterBounds(index),
  };
}

function voterBounds({ voters }: VoterIndex): LayerList["bounds"] {
  const ordinals = ordinalsOf(voters.active.bits);
  if (ordinals.length === 0) return null;
  const stride = Math.ceil(ordinals.length / BOUNDS_SAMPLE);
  const sample = ordinals.filter((_, at) => at % stride === 0);
  const strays = Math.floor(sample.length * STRAY_SHARE);
  const span = (column: Float64Array): [number, number] => {
    const sorted = Float64Array.from(
      sample,
      (ordinal) => column[ordinal]!,
    ).sort();
    return [sorted[strays]!, sorted.at(-1 - strays)!];
  };
  const [[west, east], [south, north]] = [span(voters.lng), span(voters.lat)];
  return [west, south, east, north];
}
