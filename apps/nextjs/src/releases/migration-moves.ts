import { createHash } from "node:crypto";

import type { Tables } from "./stored-rows";

/**
 * What each migration does to the rows that were stored before it, under the migration's name. The upgrade
 * test applies these to a release's rows, in order, and then expects to find every value.
 *
 * Adding a table or a column needs no entry. Changing, moving or dropping anything does: change the rows in
 * place as the migration should, and leave out any column whose value is random.
 */
export const MIGRATION_MOVES: Record<string, (tables: Tables) => void> = {
  "0007_store_no_live_secrets": ({ auth_session = [] }) => {
    for (const session of auth_session) {
      session.token_hash = createHash("sha256")
        .update(String(session.token))
        .digest("hex");
      delete session.token;
    }
  },
};
