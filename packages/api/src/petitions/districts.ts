import type { AreaLayer, VoterIndex } from "../voter-index";
import { areaLayers } from "../voter-index";

/** "District 05" and "5" are one district. */
function spelled(district: string): string {
  return district
    .toLowerCase()
    .replace(/\bdistrict\b|\b0+(?=\d)/g, "")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Uploaded boundaries first, then the voter file's own column. */
function districtLayers(index: VoterIndex): AreaLayer[] {
  return areaLayers(index).filter(({ info }) => info.kind === "district");
}

export function districtNames(index: VoterIndex): string[] {
  const labels = districtLayers(index).flatMap((layer) =>
    layer.areas().map(({ label }) => label),
  );
  return [...new Set(labels)];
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
  for (const { areas, column, idStart, uploaded } of districtLayers(index)) {
    const inside = areas()
      .filter(({ label }) => spelled(label) === wanted)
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
