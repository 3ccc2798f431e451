/** One capture as the device keeps it. */
export interface OutboxEntry {
  id: string;
  /** The server, campaign and member that it belongs to. */
  owner: string;
  kind: string;
  /** The version of this shape, so that a later app can read or convert it. */
  format: number;
  payload: unknown;
  /** Why the server refused it, if it did. */
  refusal: string | null;
}

export interface OutboxStore {
  /** Resolves once the entry is on disk. Adding an id again changes nothing. */
  add(entry: OutboxEntry): Promise<void>;
  /** An owner's entries, oldest first. */
  list(owner: string): Promise<OutboxEntry[]>;
  setRefusal(id: string, refusal: string | null): Promise<void>;
  remove(ids: string[]): Promise<void>;
}
