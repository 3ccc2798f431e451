import type { DBSchema, IDBPDatabase, IDBPObjectStore } from "idb";
import { openDB } from "idb";

import type { OutboxEntry, OutboxStore } from "./outbox-entry";

interface OutboxSchema extends DBSchema {
  entry: {
    key: number;
    value: OutboxEntry;
    indexes: { id: string; owner: string };
  };
}

type Database = IDBPDatabase<OutboxSchema>;
type Entries = IDBPObjectStore<OutboxSchema, ["entry"], "entry", "readwrite">;

const connect = (): Promise<Database> =>
  openDB<OutboxSchema>("field-outbox", 1, {
    upgrade(created) {
      const entries = created.createObjectStore("entry", {
        autoIncrement: true,
      });
      entries.createIndex("id", "id", { unique: true });
      entries.createIndex("owner", "owner");
    },
  });

// IndexedDB, because SQLite in a browser fails in a second tab and on plain HTTP.
export async function openOutboxStore(): Promise<OutboxStore> {
  let database = await connect();
  let persisting: Promise<boolean> | undefined;

  // iOS drops the connection while the page is behind the dialer. All work here is safe to repeat.
  async function reconnecting<Result>(
    work: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await work();
    } catch {
      const fresh = await connect();
      database.close();
      database = fresh;
      return work();
    }
  }

  const write = (change: (entries: Entries) => Promise<unknown>) =>
    reconnecting(async () => {
      const { store, done } = database.transaction("entry", "readwrite", {
        durability: "strict",
      });
      await Promise.all([change(store), done]);
    });

  return {
    add(entry) {
      // Or a browser short of space may evict it. Firefox asks the user, so nothing waits.
      persisting ??= navigator.storage?.persist?.().catch(() => false);
      return write(
        async (entries) =>
          (await entries.index("id").count(entry.id)) || entries.add(entry),
      );
    },
    list: (owner) =>
      reconnecting(() => database.getAllFromIndex("entry", "owner", owner)),
    setRefusal: (id, refusal) =>
      write(async (entries) => {
        const found = await entries.index("id").openCursor(id);
        await found?.update({ ...found.value, refusal });
      }),
    remove: (ids) =>
      write((entries) =>
        Promise.all(
          ids.map(async (id) =>
            (await entries.index("id").openCursor(id))?.delete(),
          ),
        ),
      ),
  };
}
