import { readdirSync, statSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";

import { eventually } from "@field/api/testing";

import { freePort, runCommand, spawnServer } from "../testing";

let DATA_DIR, server;
beforeAll(async () => {
  DATA_DIR = path.join(
    await mkdtemp(path.join(tmpdir(), "campaign-field-")),
    "data",
  );
  server = await spawnServer({ DATA_DIR });
});
afterAll(async () => {
  await server.stop();
  await rm(path.dirname(DATA_DIR), { recursive: true });
});

test("a first start makes the database and a secret that only its owner can read", async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  expect(readdirSync(DATA_DIR)).toEqual(
    expect.arrayContaining(["database", "secret-key"]),
  );
  expect(statSync(path.join(DATA_DIR, "secret-key")).mode & 0o777).toBe(0o600);
  expect(statSync(DATA_DIR).mode & 0o777).toBe(0o700);
});

test("an unknown route gets a JSON 404 under the security headers", async () => {
  const response = await fetch(`${server.url}/nowhere`, { method: "POST" });
  expect([response.status, await response.json()]).toEqual([
    404,
    { message: "There is no such route." },
  ]);
  expect(response.headers.get("x-content-type-options")).toBe("nosniff");
  expect(response.headers.get("content-security-policy")).toContain(
    "frame-ancestors 'none'",
  );
});

test("a bad setting stops start-up with one line", () => {
  const { status, stderr } = runCommand(["start"], {
    DATA_DIR,
    PORT: "eighty",
  });
  expect([status, stderr]).toEqual([
    1,
    "PORT must be a port number from 0 to 65535.\n",
  ]);
});

test("a busy port stops start-up with one line", () => {
  const { port } = new URL(server.url);
  const { status, stderr } = runCommand(["start"], { DATA_DIR, PORT: port });
  expect([status, stderr]).toEqual([
    1,
    `Port ${port} is in use. Stop what is using it, or set PORT to another number.\n`,
  ]);
});

test("a second process on the same data folder is refused", async () => {
  const { status, stderr } = runCommand(["start"], {
    DATA_DIR,
    PORT: await freePort(),
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Another Campaign Field process is using .*\n$/);
});

test("a crash is one JSON line, without the values that its error carries", async () => {
  const crash = `process.on("SIGUSR2", () => { throw Object.assign(new Error("Failed"), { params: [process.env.VOTER] }) })`;
  const crashing = await spawnServer({
    DATA_DIR: `${DATA_DIR}-crashing`,
    VOTER: "Ada Samplewood",
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(crash)}`,
  });
  await crashing.stop("SIGUSR2");
  await eventually(async () => crashing.output().includes("Failed"));
  expect(crashing.output()).toMatch(/^\{.*"origin":"uncaughtException".*\}$/m);
  expect(crashing.output()).not.toContain("Samplewood");
});
