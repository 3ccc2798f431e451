import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Lends a path in a private folder, which is removed afterwards. */
export async function withTemporaryFile<Result>(
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), "campaign-field-"));
  try {
    return await work(path.join(folder, "upload"));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
