// An outbox as release 0.1.0 left it on a device. The fixture is never changed.
import "fake-indexeddb/auto";

import * as sqlite from "expo-sqlite";
import { openDB } from "idb";

import { attemptSchema } from "@field/validators/contacts/attempts";

import { changeServer } from "~/lib/session";
import { openOutboxStore as openIndexedDb } from "~/platform/outbox-store.web";
import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { syncNow } from "..";
import { useOutboxState } from "../outbox-state";
import released from "./0.1.0.json";

const [call, refusedDoor, signature] = released.entries;

jest.mock("expo-sqlite", () => {
  const real = jest.requireActual("../../../../../__mocks__/expo-sqlite.js");
  const files = {};
  return {
    openDatabaseAsync: (name) => (files[name] ??= real.openDatabaseAsync(name)),
  };
});

test("a phone's outbox from 0.1.0 uploads what was waiting, and still shows what was refused", async () => {
  const file = await sqlite.openDatabaseAsync(released.sqlite.file);
  await file.execAsync(released.sqlite.schema);
  for (const { id, owner, kind, format, payload, refusal } of released.entries)
    await file.runAsync("INSERT INTO entry VALUES (NULL, ?, ?, ?, ?, ?, ?)", [
      id,
      owner,
      kind,
      format,
      JSON.stringify(payload),
      refusal,
    ]);

  const seen = standInServer(({ path }) =>
    path === "/signatures"
      ? [200, { status: "valid", validCount: 1, threshold: 2 }]
      : [200, { accepted: [call.id], rejected: [] }],
  );
  changeServer("https://field.example");
  signInAs("ana");
  await syncNow();

  expect(seen.map(({ body }) => body)).toEqual(
    expect.arrayContaining([{ attempts: [call.payload] }, signature.payload]),
  );
  expect(attemptSchema.parse(call.payload)).toEqual(call.payload);
  expect(
    useOutboxState
      .getState()
      .captures.filter(({ state }) => state !== "synced"),
  ).toMatchObject([{ id: refusedDoor.id, reason: refusedDoor.refusal }]);
});

test("a browser's outbox from 0.1.0 opens whole", async () => {
  const old = await openDB(
    released.indexedDb.name,
    released.indexedDb.version,
    {
      upgrade(database) {
        const store = database.createObjectStore("entry", {
          autoIncrement: true,
        });
        store.createIndex("id", "id", { unique: true });
        store.createIndex("owner", "owner");
        for (const entry of released.entries) store.add(entry);
      },
    },
  );
  old.close();
  expect(await (await openIndexedDb()).list(call.owner)).toEqual(
    released.entries,
  );
});
