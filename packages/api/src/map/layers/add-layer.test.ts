import { expect, test } from "vitest";

import { inSquare, losingCommit, newCampaign, nthSquare } from "../../testing";
import { addLayer } from "./add-layer";

test("a layer whose commit is never confirmed keeps its file, so the map still opens", async () => {
  const { id, admin, server, addVoters } = await newCampaign();
  await addVoters([inSquare(0)]);
  const features = [
    { type: "Feature", properties: { name: "1" }, geometry: nthSquare(0) },
  ];
  await expect(
    addLayer(
      {
        services: losingCommit(server.services, /insert into "layer"/),
        member: { id: admin.memberId, campaignId: id },
      },
      Buffer.from(JSON.stringify({ type: "FeatureCollection", features })),
      { name: "Wards", kind: "district", labelField: "name" },
    ),
  ).rejects.toThrow("terminated");

  expect((await admin.ok("GET", "/layers")).layers).toContainEqual(
    expect.objectContaining({ name: "Wards" }),
  );
  expect((await admin.ok("POST", "/voters/count", { filters: {} })).count).toBe(
    1,
  );
});
