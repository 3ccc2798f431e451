import "fake-indexeddb/auto";

import { openOutboxStore as openSqlite } from "./outbox-store";
import { openOutboxStore as openIndexedDb } from "./outbox-store.web";

// Every browser has one, and Node 20 does not.
globalThis.navigator ??= {};

const entry = (id: string, owner: string, notes = "") => ({
  id: `${owner}/${id}`,
  owner,
  kind: "attempt",
  format: 1,
  payload: { notes },
  refusal: null,
});

describe.each([
  ["SQLite", openSqlite],
  ["IndexedDB", openIndexedDb],
])("the outbox on %s", (_name, open) => {
  test("lists one owner's entries in the order they were saved", async () => {
    const store = await open();
    for (const saved of [
      entry("z", "ana"),
      entry("m", "ben"),
      entry("a", "ana", "O'Neil said “李明”"),
    ])
      await store.add(saved);
    expect(await store.list("ana")).toEqual([
      entry("z", "ana"),
      entry("a", "ana", "O'Neil said “李明”"),
    ]);
  });

  test("keeps the first of two entries with one id", async () => {
    const store = await open();
    await Promise.all([
      store.add(entry("a", "cy", "first")),
      store.add(entry("a", "cy", "second")),
    ]);
    expect(await store.list("cy")).toEqual([entry("a", "cy", "first")]);
  });

  test("removes only the named entries, and remembers a refusal", async () => {
    const store = await open();
    for (const id of ["a", "b"]) await store.add(entry(id, "di"));
    await store.remove([]);
    await store.remove(["di/a", "unknown"]);
    await store.setRefusal("di/b", "Not yours");
    await store.setRefusal("di/a", "Already gone");
    expect(await store.list("di")).toEqual([
      { ...entry("b", "di"), refusal: "Not yours" },
    ]);
  });
});
