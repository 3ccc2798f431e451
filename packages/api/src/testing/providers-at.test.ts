import { expect, test } from "vitest";

import { testServer } from ".";

test("every address that a test's server could call is on loopback", async () => {
  const { settings } = (await testServer()).services;
  const hosts = Object.values(settings)
    .filter((value) => /^https?:/.test(String(value)))
    .map((address) => new URL(address).hostname);
  expect(new Set(hosts)).toEqual(new Set(["127.0.0.1"]));
});
