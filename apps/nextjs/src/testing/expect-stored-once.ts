import { expect } from "vitest";

import { readSettings } from "@field/env";

import { withDatabase } from "../server/commands/data-commands";
import type { Acknowledged } from "./field-traffic";

/** Opens the database, and checks that it holds exactly what the server acknowledged, with no voter called twice. */
export async function expectStoredOnce(
  environment: Record<string, string>,
  { attemptIds, memberIds }: Acknowledged,
): Promise<void> {
  await withDatabase(readSettings(environment), async ({ sql }) => {
    const ids = async (query: string): Promise<string[]> =>
      (await sql<{ id: string }>(query)).map(({ id }) => id).sort();
    expect(attemptIds.length).toBeGreaterThan(0);
    expect(await ids("select id from attempt")).toEqual(attemptIds.toSorted());
    expect(await ids("select id from member where role = 'volunteer'")).toEqual(
      memberIds.toSorted(),
    );
    expect(
      await ids(
        "select voter_id as id from attempt group by 1 having count(*) > 1",
      ),
    ).toEqual([]);
  });
}
