import { inArray } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { turf } from "@field/db/schema/doors/turfs";
import type { TurfProgress, TurfSummary } from "@field/validators/doors/turfs";

import { changesSince } from "../map";
import type { Chore } from "../platform/jobs/job";
import { inMemory } from "../platform/memory/in-memory";
import type { CampaignIndex } from "../platform/memory/in-memory";
import { keepWarm } from "../platform/memory/keep-warm";
import { transactIn } from "../platform/services";
import type { Services, Transact } from "../platform/services";
import { findTurfs, turfHeads } from "./find-turfs";
import { readAssignees, summarizeTurf, surveyTurfs } from "./survey-turfs";

const TURFS_AT_ONCE = 50;

export interface SurveyedTurf {
  listId: string;
  ordinals: Int32Array;
  movedAway: number[];
  progress: TurfProgress;
}

/** The progress of all a campaign's turfs. After the first look, only those with a voter in the change log are surveyed again. */
class TurfBoard implements CampaignIndex {
  readonly turfs = new Map<string, SurveyedTurf>();
  #version: number | null = null;

  constructor(private readonly transact: Transact) {}

  get bytes(): number {
    let bytes = 0;
    for (const { ordinals } of this.turfs.values())
      bytes += ordinals.byteLength;
    return bytes;
  }

  async catchUp(): Promise<void> {
    const { version, changed, rows } = await this.transact(async (scope) => ({
      ...(await changesSince(scope, this.#version)),
      rows: await scope.db
        .select({ id: turf.id })
        .from(turf)
        .where(ofCampaign(scope, turf)),
    }));
    const present = new Set(rows.map(({ id }) => id));
    for (const id of this.turfs.keys())
      if (!present.has(id)) this.turfs.delete(id);

    const touched = new Set(changed);
    const stale = [...present].filter((id) => {
      const known = this.turfs.get(id);
      if (!known || !changed) return true;
      return changed.length && known.ordinals.some((each) => touched.has(each));
    });
    while (stale.length) await this.#survey(stale.splice(0, TURFS_AT_ONCE));
    this.#version = version;
  }

  #survey(ids: string[]): Promise<void> {
    return this.transact(async (scope) => {
      const rows = await findTurfs(scope, inArray(turf.id, ids));
      for (const [at, { summary, movedAway }] of (
        await surveyTurfs(scope, rows)
      ).entries())
        this.turfs.set(summary.id, {
          listId: summary.listId,
          ordinals: Int32Array.from(rows[at]!.voterOrdinals),
          movedAway,
          progress: summary.progress,
        });
    });
  }
}

export const turfBoards = inMemory(
  "turfs",
  (services, campaignId) => new TurfBoard(transactIn(services, campaignId)),
);

export const warmTurfsChore: Chore = keepWarm(
  "turf boards",
  turfBoards,
  ["admin"],
  { everyMs: 60_000 },
);

/** Every turf, by name. */
export async function listTurfs(
  services: Services,
  campaignId: string,
): Promise<TurfSummary[]> {
  const { turfs } = await turfBoards.open(services, campaignId);
  return transactIn(
    services,
    campaignId,
  )(async (scope) => {
    const heads = await turfHeads(scope);
    const assignees = await readAssignees(scope, heads);
    return heads.flatMap((head) => {
      const progress = turfs.get(head.id)?.progress;
      return progress ? summarizeTurf(head, progress, assignees) : [];
    });
  });
}
