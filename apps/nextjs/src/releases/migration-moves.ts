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
  "0012_keep_ids_columns_and_undo_records": ({ voter = [] }) => {
    for (const row of voter) {
      row.van_id = row.id_kind ? row.external_id : null;
      row.other_id = row.id_kind ? null : row.external_id;
    }
  },
  "0014_rework_queues_through_the_tail": (tables) => {
    const { phone_assignment = [], queue_entry = [], queue_tail = [] } = tables;
    for (const bank of phone_assignment) {
      const ordinals = queue_entry
        .filter((entry) => entry.assignment_id === bank.id)
        .map((entry) => Number(entry.voter_ordinal))
        .filter((ordinal) => ordinal >= Number(bank.rework_from ?? Infinity))
        .sort((a, b) => a - b);
      const positionOf = (ordinal: number) => 1e6 + Math.floor(ordinal / 250);
      for (const position of new Set(ordinals.map(positionOf)))
        queue_tail.push({
          campaign_id: bank.campaign_id,
          assignment_id: bank.id,
          position,
          voter_ordinals: ordinals.filter((at) => positionOf(at) === position),
        });
      delete bank.rework_from;
    }
  },
  "0007_store_no_live_secrets": ({ auth_session = [] }) => {
    for (const session of auth_session) {
      session.token_hash = createHash("sha256")
        .update(String(session.token))
        .digest("hex");
      delete session.token;
    }
  },
  "0016_let_answers_act": ({ attempt = [], follow_up = [] }) => {
    const callOf = (id: unknown): unknown => {
      const earlier = attempt.find((each) => each.id === id)?.supersedes;
      return earlier ? callOf(earlier) : id;
    };
    for (const { campaign_id, id, stands, quality, outcome } of attempt) {
      if (!stands || !(quality || outcome === "other_language")) continue;
      const call_id = callOf(id);
      if (!follow_up.some((each) => each.call_id === call_id))
        follow_up.push({ campaign_id, call_id, owner_id: null, done_at: null });
      follow_up.find((each) => each.call_id === call_id)!.attempt_id = id;
    }
    for (const row of follow_up) row.attempt_id ??= null;
  },
};
