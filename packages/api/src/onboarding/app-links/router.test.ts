import { expect, test } from "vitest";

import { callerFor, startTestServer, testServer } from "../../testing";

const FILES = [
  "/.well-known/apple-app-site-association",
  "/.well-known/assetlinks.json",
];

test("the association files name the app once its settings are given", async () => {
  const fingerprint = Array(32).fill("AB").join(":");
  const server = await startTestServer({
    environment: {
      APP_BUNDLE_ID: "org.example.field",
      APPLE_TEAM_ID: "TEAM",
      ANDROID_CERT_FINGERPRINTS: fingerprint,
    },
  });
  const [apple, android] = await Promise.all(
    FILES.map((path) => callerFor(server).ok("GET", path)),
  );
  await server.stop();
  expect(apple.applinks.details).toEqual([
    { appIDs: ["TEAM.org.example.field"], components: [{ "/": "/app/join" }] },
  ]);
  expect(android).toMatchObject([
    {
      target: {
        package_name: "org.example.field",
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});

test.each(FILES)("%s is absent without them", async (path) => {
  expect(
    (await callerFor(await testServer()).request("GET", path)).status,
  ).toBe(404);
});
