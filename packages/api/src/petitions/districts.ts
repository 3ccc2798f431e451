import type { AreaLayer, VoterIndex } from "../map";
import { areaLayers } from "../map";

/** "District 05" and "5" are one district. */
function spelled(district: string): string {
  return district
    .toLowerCase()
    .replace(/\bdistrict\b|\b0+(?=\d)/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Uploaded boundaries first, then the voter file's own column. */
function districtLayers(index: VoterIndex): AreaLayer[] {
  return areaLayers(index).filter(
    ({ info }) => info.kind === "district" && !info.fieldKey,
  );
}

const withLayer = (layer: AreaLayer, label: string): string =>
  `${layer.info.name} ${label}`;

/** A label that two uploaded layers share, as a state's house and senate do, is given with its layer's name. */
export function districtNames(index: VoterIndex): string[] {
  const districts = districtLayers(index).flatMap((layer) =>
    layer.areas().map(({ label }) => ({ layer, label })),
  );
  const layersOf = new Map<string, Set<AreaLayer>>();
  for (const { layer, label } of districts.filter(
    ({ layer }) => layer.uploaded,
  )) {
    const key = spelled(label);
    layersOf.set(key, (layersOf.get(key) ?? new Set()).add(layer));
  }
  const names = districts.map(({ layer, label }) =>
    (layersOf.get(spelled(label))?.size ?? 0) > 1
      ? withLayer(layer, label)
      : label,
  );
  return [...new Set(names)];
}

/**
 * Tells which voters, by ordinal, live in another district. One whose district is unknown is not flagged.
 * Null where the jurisdiction is not one of the campaign's districts.
 */
export function outsideTest(
  index: VoterIndex,
  jurisdiction: string,
): ((ordinal: number) => boolean) | null {
  const wanted = spelled(jurisdiction);
  if (!wanted) return null;
  for (const layer of districtLayers(index)) {
    const { areas, column, idStart, uploaded } = layer;
    const inside = areas()
      .filter(({ label }) =>
        [label, withLayer(layer, label)].map(spelled).includes(wanted),
      )
      .map(({ id }) => id);
    if (!inside.length) continue;
    return (ordinal) => {
      const area = column.get(ordinal);
      if (area !== null) return !inside.includes(idStart + area);
      // A boundary file may hold only this district, and then anyone with a door that it leaves out lives elsewhere.
      return uploaded !== undefined && index.voters.zip.get(ordinal) === null;
    };
  }
  return null;
}
