import { expect, onTestFinished, test } from "vitest";

import { callerFor, newCampaign, workbook } from "@field/api/testing";

import { seedInstallation, spawnServer } from "../testing";

test("the built server finds its worker, and reads a workbook and a boundary file in it", async () => {
  const { seeded, environment, remove } = await seedInstallation(
    "embedded",
    newCampaign,
  );
  const server = await spawnServer(environment);
  onTestFinished(() => server.stop().then(remove));
  const admin = callerFor(server, seeded.admin.token);

  const content = workbook([
    ["First Name", "Last Name", "Address"],
    ["Ada", "Samplewood", "1 Example St"],
  ]);
  expect(
    await admin.upload("/imports", { name: "voters.xlsx", content }),
  ).toMatchObject({
    status: 200,
    body: { columns: ["First Name", "Last Name", "Address"] },
  });

  const ward = {
    type: "Feature",
    properties: { name: "Ward 1" },
    geometry: {
      type: "Polygon",
      coordinates: [
        [
          [-87, 30],
          [-86, 30],
          [-86, 31],
          [-87, 30],
        ],
      ],
    },
  };
  expect(
    await admin.upload(
      "/layers",
      { name: "wards.geojson", content: JSON.stringify(ward) },
      { name: "Wards", kind: "district" },
    ),
  ).toMatchObject({ status: 200, body: { areas: [{ label: "Ward 1" }] } });
});
