import { buffer } from "node:stream/consumers";
import { LRUCache } from "lru-cache";

import type { Boundary } from "@field/geo/boundaries/boundary";
import type { LabelField } from "@field/geo/boundaries/label-fields";
import { labelFields } from "@field/geo/boundaries/label-fields";
import type { AreaFinder } from "@field/rules/platform/point-in-polygon";
import { areaFinder } from "@field/rules/platform/point-in-polygon";

import { readFile } from "../../platform/files/stored-files";
import { parseInWorker } from "../../platform/parsing/parse-in-worker";
import type { PlainBoundary } from "../../platform/parsing/parsers";
import type { Transact } from "../../platform/services";

export interface LayerGeometry {
  boundaries: Boundary[];
  fields: LabelField[];
  findArea: AreaFinder;
}

/** Full shapes are large and needed only to place voters or zoom in, so they are held briefly. By file id. */
export const geometryCache = new LRUCache<string, LayerGeometry, Transact>({
  max: 8,
  ttl: 5 * 60_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  ignoreFetchAbort: true,
  fetchMethod: async (fileId, _, { context }) =>
    parseGeometry(await buffer(readFile(context, fileId))),
});

export function parseGeometry(file: Uint8Array): Promise<LayerGeometry> {
  return collectGeometry(parseInWorker("boundaries", file).batches);
}

export async function collectGeometry(
  batches: AsyncIterable<PlainBoundary[]>,
): Promise<LayerGeometry> {
  const boundaries: Boundary[] = [];
  for await (const batch of batches)
    for (const { shape, fields } of batch)
      boundaries.push({ shape, fields: new Map(fields) });
  return {
    boundaries,
    fields: labelFields(boundaries),
    findArea: areaFinder(boundaries.map(({ shape }) => shape)),
  };
}

export function layerGeometry(
  transact: Transact,
  fileId: string,
): Promise<LayerGeometry> {
  return geometryCache.forceFetch(fileId, { context: transact });
}
