import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";

import { newCampaign } from "../../testing";

const ring = (corners: number) =>
  Array.from({ length: corners }, (_, n) => {
    const angle = (2 * Math.PI * n) / corners;
    return [-87 + Math.cos(angle), 30 + Math.sin(angle)];
  });
const polygon = (...coordinates) => ({ type: "Polygon", coordinates });

test.each([
  ["/voters/count", "application/json", "4 MB"],
  ["/me/photo", "multipart/form-data; boundary=x", "5 MB"],
  ["/layers", "multipart/form-data; boundary=x", "60 MB"],
  ["/streets", "multipart/form-data; boundary=x", "150 MB"],
  ["/imports", "multipart/form-data; boundary=x", "8,192 MB"],
])(
  "%s refuses too large a body on its header, before any is sent",
  async (path, type, limit) => {
    const { admin, server } = await newCampaign();
    const sending = request(server.url + path, {
      method: "POST",
      headers: {
        ...admin.headers,
        "content-type": type,
        "content-length": 9e9,
      },
    });
    sending.flushHeaders();
    const [reply] = await once(sending, "response");
    expect([reply.statusCode, (await json(reply)).message]).toEqual([
      413,
      expect.stringContaining(`over the limit of ${limit}.`),
    ]);
    sending.destroy();
  },
);

test("tRPC refuses a body over 4 MB, and a batch of over 50 calls", async () => {
  const { admin } = await newCampaign();
  expect(
    await admin.request("POST", "/api/trpc/voters.count", {
      text: "x".repeat(5e6),
    }),
  ).toMatchObject({
    status: 413,
    body: { error: { message: "The request is over the limit of 4 MB." } },
  });
  const batchOf = (calls) =>
    admin.request(
      "GET",
      `/api/trpc/${Array(calls).fill("lists.list").join()}?batch=1`,
    );
  expect((await batchOf(50)).status).toBe(200);
  expect(await batchOf(51)).toMatchObject({
    status: 400,
    body: expect.stringContaining("Batch call exceeds maximum size"),
  });
});

test("a batch takes 500 results and no more", async () => {
  const { admin } = await newCampaign();
  const send = (count) =>
    admin.request("POST", "/attempts/batch", {
      attempts: Array(count).fill({}),
    });
  expect((await send(500)).status).toBe(200);
  expect(await send(501)).toMatchObject({
    status: 400,
    body: { message: "attempts: Send at most 500 results at a time." },
  });
});

test("a shape takes 2,000 corners and nine holes, in a filter and in a turf", async () => {
  const { admin, addVoters, addList } = await newCampaign();
  const listId = await addList(await addVoters(1));
  const count = (shape) =>
    admin.request("POST", "/voters/count", { filters: { shapes: [shape] } });
  const refusal = (words) => ({
    status: 400,
    body: { message: expect.stringContaining(words) },
  });

  expect((await count(polygon(ring(2_000)))).status).toBe(200);
  expect(await count(polygon(ring(2_001)))).toMatchObject(
    refusal("at most 2,000 corners"),
  );
  expect(await count(polygon(...Array(11).fill(ring(3))))).toMatchObject(
    refusal("at most nine holes"),
  );
  expect(
    await admin.request("POST", "/turfs", {
      name: "Too fine",
      listId,
      polygon: polygon(ring(2_001)),
    }),
  ).toMatchObject(refusal("at most 2,000 corners"));
});

test("a boundary file of over 30,000 areas is refused, and adds no layer", async () => {
  const { admin } = await newCampaign();
  const features = Array(30_001).fill({
    type: "Feature",
    geometry: polygon([
      [-87, 30],
      [-86, 30],
      [-86, 31],
    ]),
  });
  const content = JSON.stringify({ type: "FeatureCollection", features });
  expect(
    await admin.upload(
      "/layers",
      { name: "blocks.geojson", content },
      { name: "Blocks", kind: "precinct" },
    ),
  ).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("more than 30,000 areas") },
  });
  expect(JSON.stringify(await admin.ok("GET", "/layers"))).not.toContain(
    "Blocks",
  );
});
