import { expect, test } from "vitest";

import { isPrivateToThisMachine, readSettings } from ".";
import { exampleFile } from "./example-file";

test(".env.example follows the registry (`vitest run -u` rewrites it)", async () => {
  await expect(exampleFile()).toMatchFileSnapshot("../../../.env.example");
});

test("the public address comes from the host and port unless it is set", () => {
  expect(readSettings({}).PUBLIC_URL).toBe("http://127.0.0.1:3000");
  expect(readSettings({ HOST: "::1", PORT: "8080" }).PUBLIC_URL).toBe(
    "http://[::1]:8080",
  );
  expect(
    readSettings({ PUBLIC_URL: "https://field.example/" }).PUBLIC_URL,
  ).toBe("https://field.example");
});

test("a blank setting counts as left out, and a list ignores spaces and case", () => {
  expect(readSettings({ SMTP_URL: " " }).SMTP_URL).toBeUndefined();
  expect(
    readSettings({ ORGANIZER_EMAILS: "A@example.test, b@example.test" })
      .ORGANIZER_EMAILS,
  ).toEqual(["a@example.test", "b@example.test"]);
});

test("a bad setting is named without repeating its value", () => {
  expect(() => readSettings({ POSTGRES_URL: "mysql://me:secret@db" })).toThrow(
    /^POSTGRES_URL must look like postgres:\/\/user:password@host\/database\.$/,
  );
});

test("a server is private only while both its host and its public address are loopback", () => {
  expect(isPrivateToThisMachine(readSettings({}))).toBe(true);
  expect(isPrivateToThisMachine(readSettings({ HOST: "0.0.0.0" }))).toBe(false);
  expect(
    isPrivateToThisMachine(
      readSettings({ PUBLIC_URL: "https://field.example" }),
    ),
  ).toBe(false);
});
