// The parsers that run in a worker process. Each loads its libraries on first use, so that a worker starts quickly.
import type { FileEdge } from "@field/geo/streets/read-street-file";
import type { LngLat, Shape } from "@field/rules/platform/bounds";
import type { AreaTopology } from "@field/validators/map/layers";
import type { County } from "@field/validators/voters/streets";

interface Parsed<Item, Summary = never> {
  /** They travel as JSON. */
  items: Item[];
  /** Runs while the server is reading the items. */
  summarize?: () => Summary;
}

export interface PlainBoundary {
  shape: Shape;
  fields: [name: string, value: string][];
}

async function workbook(path: string): Promise<Parsed<string[]>> {
  const { readWorkbook } = await import("./read-workbook");
  return { items: await readWorkbook(path) };
}

async function boundaries(file: Uint8Array): Promise<Parsed<PlainBoundary>> {
  const { readBoundaries } =
    await import("@field/geo/boundaries/read-boundaries");
  return {
    items: (await readBoundaries(file)).map(({ shape, fields }) => ({
      shape,
      fields: [...fields],
    })),
  };
}

async function boundariesAndTopology(
  file: Uint8Array,
): Promise<Parsed<PlainBoundary, AreaTopology>> {
  const { packShapes } = await import("@field/geo/boundaries/pack-shapes");
  const { refuseTangle } = await import("@field/geo/boundaries/refuse-tangle");
  const { items } = await boundaries(file);
  const shapes = items.map(({ shape }) => shape);
  return {
    items,
    summarize() {
      refuseTangle(shapes);
      return packShapes(shapes);
    },
  };
}

async function topologyOfSome({
  file,
  positions,
}: {
  file: Uint8Array;
  positions: number[];
}): Promise<Parsed<never, AreaTopology>> {
  const { packShapes } = await import("@field/geo/boundaries/pack-shapes");
  const { items } = await boundaries(file);
  return {
    items: [],
    summarize: () => packShapes(positions.map((at) => items[at]!.shape)),
  };
}

async function streets(zip: Uint8Array): Promise<Parsed<FileEdge, County>> {
  const { readStreetFile } =
    await import("@field/geo/streets/read-street-file");
  const { county, edges } = await readStreetFile(zip);
  return { items: edges, summarize: () => county };
}

/** No file, but as slow as one: outlines around each area's pins. */
async function outlines(
  pins: LngLat[][],
): Promise<Parsed<never, AreaTopology>> {
  const { approximateOutlines } =
    await import("@field/geo/boundaries/approximate-outlines");
  const { packShapes } = await import("@field/geo/boundaries/pack-shapes");
  return { items: [], summarize: () => packShapes(approximateOutlines(pins)) };
}

export const PARSERS = {
  workbook,
  boundaries,
  boundariesAndTopology,
  topologyOfSome,
  streets,
  outlines,
};
