import type { DBSchema } from "idb";
import { openDB } from "idb";

import type { OutboxEntry, OutboxStore } from "./outbox-entry";

interface OutboxSchema extends DBSchema {
  entry: {
    key: number;
    value: OutboxEntry;
    indexes: { id: string; owner: string };
  };
}

// IndexedDB, because SQLite in a browser fails in a second tab and on plain HTTP.
export async function openOutboxStore(): Promise<OutboxStore> {
  const database = await openDB<OutboxSchema>("field-outbox", 1, {
    upgrade(created) {
      const entries = created.createObjectStore("entry", {
        autoIncrement: true,
      });
      entries.createIndex("id", "id", { unique: true });
      entries.createIndex("owner", "owner");
    },
  });
  const write = () =>
    database.transaction("entry", "readwrite", { durability: "strict" });
  return {
    async add(entry) {
      const { store, done } = write();
      const isKnown = await store.index("id").count(entry.id);
      await Promise.all([isKnown || store.add(entry), done]);
    },
    list: (owner) => database.getAllFromIndex("entry", "owner", owner),
    async setRefusal(id, refusal) {
      const { store, done } = write();
      const found = await store.index("id").openCursor(id);
      await Promise.all([found?.update({ ...found.value, refusal }), done]);
    },
    async remove(ids) {
      const { store, done } = write();
      const removals = ids.map(async (id) =>
        (await store.index("id").openCursor(id))?.delete(),
      );
      await Promise.all([...removals, done]);
    },
  };
}
