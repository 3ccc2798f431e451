import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { callerFor, eventually, listenLive } from "@field/api/testing";

import {
  freePort,
  runCommand,
  seedInstallation,
  spawnServer,
} from "../testing";
import { seedShift, voterFile } from "../testing/field-traffic";
import {
  hasCaddy,
  hasNginx,
  readExample,
  startCaddy,
  startNginx,
} from "../testing/reverse-proxy";

let installation;
beforeAll(async () => {
  installation = await seedInstallation("embedded", (server) =>
    seedShift(server, 10),
  );
});
afterAll(() => installation.remove());

async function goOnline(startProxy, changes = {}) {
  const port = await freePort();
  const site = { url: `https://127.0.0.1:${port}` };
  const settings = {
    ...installation.environment,
    PUBLIC_URL: site.url,
    TRUSTED_PROXIES: "127.0.0.1",
  };
  const server = await spawnServer({ ...settings, ...changes });
  onTestFinished(() => server.stop());
  const proxy = await startProxy(port, [server.url]);
  onTestFinished(() => proxy.stop());
  const doctor = (own = { NODE_EXTRA_CA_CERTS: proxy.authority }) =>
    runCommand(["doctor"], { ...settings, ...own }).stdout;
  return { site, server, proxy, doctor };
}

for (const [name, isInstalled, startProxy] of [
  ["Caddy", hasCaddy, startCaddy],
  ["nginx", hasNginx, startNginx],
])
  test.skipIf(!isInstalled)(
    `behind the ${name} example, doctor is content, a pause is pushed, and a 60 MB file uploads`,
    async () => {
      const { site, doctor } = await goOnline(startProxy);
      expect(doctor()).toMatch(
        /ok +PUBLIC_URL reaches the server over HTTPS.\nok +The proxy is trusted.*\nok +Live updates arrive/,
      );

      const { adminToken, assignmentId: id } = installation.seeded;
      const admin = callerFor(site, adminToken);
      await admin.trpc.phone.setStatus.mutate({ id, status: "open" });
      const live = await listenLive(site, admin, {
        assignmentId: id,
        as: "caller",
      });
      await admin.trpc.phone.setStatus.mutate({ id, status: "paused" });
      await eventually(async () =>
        live.events.some(({ status }) => status === "paused"),
      );
      live.close();

      const file = voterFile(1_000_000);
      expect(file.content.length).toBeGreaterThan(60e6);
      expect((await admin.upload("/imports", file)).status).toBe(200);
    },
  );

test.skipIf(!hasCaddy)(
  "doctor names a bad certificate, stale settings and a missing proxy, and Caddy logs no invite's key",
  async () => {
    const { site, server, proxy, doctor } = await goOnline(startCaddy, {
      PUBLIC_URL: "",
    });
    expect(doctor({})).toContain("FAIL PUBLIC_URL has no valid certificate");
    expect(doctor()).toContain("was started with another PUBLIC_URL");
    expect(
      doctor({ PUBLIC_URL: `https://127.0.0.1:${await freePort()}` }),
    ).toContain("FAIL PUBLIC_URL does not reach the server (ECONNREFUSED)");

    await server.stop();
    const link = `${site.url}/app/join?key=invented-secret`;
    expect((await fetch(link, { headers: { referer: link } })).status).toBe(
      502,
    );
    await eventually(async () => proxy.log().includes('"status":502'));
    expect(proxy.log()).not.toContain("invented-secret");
  },
);

test.skipIf(!hasNginx)(
  "doctor names a proxy that buffers, or is not trusted",
  async () => {
    const buffering = (example) =>
      example.replace(
        "location / {",
        "$& proxy_ignore_headers X-Accel-Buffering; gzip on; gzip_types *;",
      );
    const { doctor } = await goOnline(
      (...where) => startNginx(...where, buffering),
      { TRUSTED_PROXIES: "" },
    );
    expect(doctor()).toMatch(
      /FAIL The proxy is not in TRUSTED_PROXIES.*\nFAIL Live updates are held back/,
    );
  },
);

test.skipIf(!hasNginx)(
  "doctor names a proxy that lets visitors say who they are",
  async () => {
    const careless = (example) => example.replace(/.*X-Forwarded-For.*/, "");
    const { doctor } = await goOnline((...where) =>
      startNginx(...where, careless),
    );
    expect(doctor()).toContain("FAIL The proxy does not set X-Forwarded-For");
  },
);

test.skipIf(spawnSync("systemd-analyze", ["-h"]).error)(
  "systemd finds no fault in the unit",
  () => {
    const unit = path.join(
      installation.environment.DATA_DIR,
      "campaign-field.service",
    );
    writeFileSync(
      unit,
      readExample("campaign-field.service").replace(
        /ExecStart=\S+/,
        `ExecStart=${process.execPath}`,
      ),
    );
    expect(
      spawnSync("systemd-analyze", ["verify", unit], { encoding: "utf8" }),
    ).toMatchObject({
      status: 0,
      stderr: expect.not.stringContaining("campaign-field.service"),
    });
  },
);
