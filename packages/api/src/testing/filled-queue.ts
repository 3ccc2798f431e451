import type { Caller } from "./caller";
import { eventually } from "./eventually";

/** Waits until none of a new assignment's voters is still being added. */
export async function filledQueue(admin: Caller, id: string): Promise<void> {
  await eventually(async () => {
    const { groups } = await admin.trpc.phone.standings.query({ id });
    return groups.ready.reasons.every(({ reason }) => reason !== "being_added");
  }, 600_000);
}
