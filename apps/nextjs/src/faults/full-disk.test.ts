import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import {
  cpSync,
  mkdtempSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { callerFor } from "@field/api/testing";

import { seedInstallation, spawnServer } from "../testing";
import { persist, seedShift, voterFile } from "../testing/field-traffic";

const DISK_BYTES = 260 * 2 ** 20;

// Mounting a small disk takes root on Linux, as CI has.
test.skipIf(!process.env.REQUIRE_ALL_TESTS)(
  "a full disk refuses writes clearly, keeps serving reads, and takes the capture once there is room",
  async () => {
    const {
      seeded: shift,
      environment,
      remove,
    } = await seedInstallation("embedded", (server) => seedShift(server, 10));
    const disk = mkdtempSync(path.join(tmpdir(), "campaign-field-disk-"));
    execFileSync("mount", [
      "-t",
      "tmpfs",
      "-o",
      `size=${DISK_BYTES}`,
      "tmpfs",
      disk,
    ]);
    cpSync(environment.DATA_DIR, disk, { recursive: true });
    const server = await spawnServer({ ...environment, DATA_DIR: disk });
    onTestFinished(async () => {
      await server.stop();
      execFileSync("umount", [disk]);
      rmSync(disk, { recursive: true });
      await remove();
    });
    const admin = callerFor(server, shift.adminToken);
    const { assignmentId } = shift;
    const { calls } = await admin.ok(
      "POST",
      `/phone-assignments/${assignmentId}/claim`,
      {},
    );
    const attempt = {
      id: randomUUID(),
      voterId: calls[0].voters[0].id,
      assignmentId,
      channel: "phone",
      outcome: "talked",
      capturedAt: new Date().toISOString(),
    };

    // More than fits: what is free changes as the server writes.
    expect(() =>
      writeFileSync(path.join(disk, "filler"), Buffer.alloc(DISK_BYTES)),
    ).toThrow("ENOSPC");
    const full = {
      status: 503,
      body: { message: expect.stringContaining("its disk is full") },
    };
    expect(
      await admin.request("POST", "/attempts/batch", { attempts: [attempt] }),
    ).toMatchObject(full);
    expect(await admin.upload("/imports", voterFile(30_000))).toMatchObject(
      full,
    );
    expect((await admin.ok("GET", "/lists")).lists).toHaveLength(1);

    const filler = path.join(disk, "filler");
    truncateSync(filler, statSync(filler).size - 64 * 2 ** 20);
    await persist(admin, "GET", "/campaign/export");
    expect(
      await admin.request("POST", "/attempts/batch", { attempts: [attempt] }),
    ).toMatchObject(full);

    rmSync(filler);
    expect(
      (await persist(admin, "POST", "/attempts/batch", { attempts: [attempt] }))
        .accepted,
    ).toEqual([attempt.id]);
    expect(
      (await admin.ok("GET", `/phone-assignments/${assignmentId}/report`))
        .attempts,
    ).toBe(1);
  },
);
