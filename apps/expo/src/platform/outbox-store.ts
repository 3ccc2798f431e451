import { openDatabaseAsync } from "expo-sqlite";

import type { OutboxEntry, OutboxStore } from "./outbox-entry";

export async function openOutboxStore(): Promise<OutboxStore> {
  const database = await openDatabaseAsync("outbox.db");
  await database.execAsync(`
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entry (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      owner TEXT NOT NULL,
      kind TEXT NOT NULL,
      format INTEGER NOT NULL,
      payload TEXT NOT NULL,
      refusal TEXT
    )`);
  return {
    async add({ id, owner, kind, format, payload, refusal }) {
      await database.runAsync(
        `INSERT INTO entry (id, owner, kind, format, payload, refusal)
         VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
        [id, owner, kind, format, JSON.stringify(payload), refusal],
      );
    },
    async list(owner) {
      const rows = await database.getAllAsync<
        OutboxEntry & { payload: string }
      >(
        `SELECT id, owner, kind, format, payload, refusal FROM entry
         WHERE owner = ? ORDER BY position`,
        [owner],
      );
      return rows.map((row) => ({
        ...row,
        payload: JSON.parse(row.payload) as unknown,
      }));
    },
    async setRefusal(id, refusal) {
      await database.runAsync("UPDATE entry SET refusal = ? WHERE id = ?", [
        refusal,
        id,
      ]);
    },
    async remove(ids) {
      const slots = ids.map(() => "?").join();
      await database.runAsync(`DELETE FROM entry WHERE id IN (${slots})`, ids);
    },
  };
}
