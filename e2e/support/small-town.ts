import type { TestCampaign } from "@field/api/testing";
import type { LngLat } from "@field/rules/platform/bounds";

/** A point of the town's grid, whose cells are about a kilometer across. */
export const townPoint = (x: number, y: number): LngLat => [
  -87.1 + x / 100,
  30.6 + y / 100,
];

/** Three precincts in a row, each one cell wide, and where to tap each. */
export const PRECINCTS = {
  Oak: { column: 0, voters: 120, at: townPoint(0.5, 0.1) },
  Pine: { column: 1, voters: 80, at: townPoint(1.5, 0.1) },
  Elm: { column: 2, voters: 40, at: townPoint(2.5, 0.1) },
};

/** In every precinct, half are Democratic, and half of each party are 30 years old and the others 70. */
export async function addTownVoters(campaign: TestCampaign): Promise<void> {
  const year = new Date().getFullYear();
  await campaign.addVoters(
    Object.entries(PRECINCTS).flatMap(([precinct, { column, voters }]) =>
      Array.from({ length: voters }, (_, n) => {
        const [lng, lat] = townPoint(
          column + 0.05 + (n % 10) / 10,
          0.02 + (0.96 * Math.floor(n / 10)) / (voters / 10),
        );
        const party = n % 2 ? "Republican" : "Democratic";
        return {
          lng,
          lat,
          precinct,
          party,
          lastName: precinct,
          birthYear: year - (n % 4 < 2 ? 30 : 70),
        };
      }),
    ),
  );
}

/** GeoJSON of rectangles, each given as its first column and its width. */
export function boundaryFile(
  areas: Record<string, [column: number, width: number]>,
): string {
  const features = Object.entries(areas).map(([name, [west, width]]) => {
    const east = west + width;
    const ring = [
      townPoint(west, 0),
      townPoint(east, 0),
      townPoint(east, 1),
      townPoint(west, 1),
      townPoint(west, 0),
    ];
    return {
      type: "Feature",
      properties: { name },
      geometry: { type: "Polygon", coordinates: [ring] },
    };
  });
  return JSON.stringify({ type: "FeatureCollection", features });
}

/** The voters, their precincts, and two wards: West holds Oak and Pine. */
export async function addSmallTown(campaign: TestCampaign): Promise<void> {
  await addTownVoters(campaign);
  const layers = [
    {
      name: "Precincts",
      kind: "precinct",
      content: boundaryFile({ Oak: [0, 1], Pine: [1, 1], Elm: [2, 1] }),
    },
    {
      name: "Wards",
      kind: "district",
      content: boundaryFile({ West: [0, 2], East: [2, 1] }),
    },
  ];
  for (const { content, ...fields } of layers)
    await campaign.admin.upload(
      "/layers",
      { name: "areas.geojson", content },
      fields,
    );
}
