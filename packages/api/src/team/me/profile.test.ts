import { expect, test } from "vitest";

import { PHOTO_MAX_BYTES } from "@field/validators/team/account-options";

import { newCampaign } from "../../testing";

const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

const profileOf = async (member) =>
  (await member.ok("GET", "/me")).memberships[0];
const upload = (member, content) =>
  member.upload("/me/photo", { name: "me.jpg", content });

test("a name and a map appearance change separately, and a role never", async () => {
  const member = await (await newCampaign()).addMember();
  await member.ok("PATCH", "/me", {
    displayName: "Dana \u202EExample",
    role: "admin",
  });
  await member.ok("PATCH", "/me", { mapAppearance: "night" });
  expect(await profileOf(member)).toMatchObject({
    displayName: "Dana Example",
    mapAppearance: "night",
    role: "volunteer",
  });
  expect(
    (await member.request("PATCH", "/me", { displayName: " " })).status,
  ).toBe(400);
});

test("a photo is served as what it really is, and its address ends when it is replaced or removed", async () => {
  const { admin, server } = await newCampaign();
  const first = (await upload(admin, PNG)).body.photoUrl;
  const response = await fetch(server.url + first);
  expect([
    response.headers.get("content-type"),
    Buffer.from(await response.arrayBuffer()),
  ]).toEqual(["image/png", PNG]);

  const second = (await upload(admin, PNG)).body.photoUrl;
  expect((await profileOf(admin)).photoUrl).toBe(second);
  expect((await admin.request("GET", first)).status).toBe(404);
  await admin.ok("DELETE", "/me/photo");
  expect([
    (await profileOf(admin)).photoUrl,
    (await admin.request("GET", second)).status,
  ]).toEqual([null, 404]);
});

test("a photo's address works under no other campaign, and ends when its member is removed", async () => {
  const [ours, theirs] = [await newCampaign(), await newCampaign()];
  const volunteer = await ours.addMember("volunteer");
  const { photoUrl } = (await upload(volunteer, PNG)).body;
  const statusOf = async (path) =>
    (await theirs.admin.request("GET", path)).status;
  expect(await statusOf(photoUrl.replace(ours.id, theirs.id))).toBe(404);
  expect(await statusOf(photoUrl)).toBe(200);
  await ours.admin.ok("DELETE", `/members/${volunteer.memberId}`);
  expect(await statusOf(photoUrl)).toBe(404);
});

test.each([
  ["a drawing", '<svg xmlns="http://www.w3.org/2000/svg"/>', 400],
  ["an empty file", "", 400],
  [
    "a photo over 5 MB",
    Buffer.concat([PNG, Buffer.alloc(PHOTO_MAX_BYTES)]),
    413,
  ],
])("%s is refused, and the old photo stays", async (_kind, content, status) => {
  const { admin } = await newCampaign();
  const { photoUrl } = (await upload(admin, PNG)).body;
  expect((await upload(admin, content)).status).toBe(status);
  expect((await profileOf(admin)).photoUrl).toBe(photoUrl);
});
