import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  max,
  notExists,
} from "drizzle-orm";

import { member } from "@field/db/schema/team/campaigns";
import { voterImport } from "@field/db/schema/voters/imports";
import { DAY_MS } from "@field/rules/platform/durations";
import type { Role } from "@field/validators/platform/enums";

import type { Chore } from "../jobs/job";
import { transactIn } from "../services";
import type { Services, Transact } from "../services";
import type { IndexKind } from "./in-memory";

const ACTIVE_MS = 14 * DAY_MS;

// An import would have every voter read as it is written, and slow it down. They are read once it is over.
function activeCampaigns(
  { database: { db }, now }: Services,
  readers: Role[],
): Promise<{ id: string }[]> {
  const importing = db
    .select({ id: voterImport.id })
    .from(voterImport)
    .where(
      and(
        eq(voterImport.campaignId, member.campaignId),
        eq(voterImport.status, "running"),
      ),
    );
  return db
    .select({ id: member.campaignId })
    .from(member)
    .where(
      and(
        inArray(member.role, readers),
        gt(member.lastSeenAt, new Date(now().getTime() - ACTIVE_MS)),
        isNull(member.removedAt),
        notExists(importing),
      ),
    )
    .groupBy(member.campaignId)
    .orderBy(desc(max(member.lastSeenAt)));
}

interface Warming<Index> {
  /** Works out what its first reader would otherwise wait for. */
  prepare?: (index: Index, stopping?: AbortSignal) => unknown;
  partsOf?: (transact: Transact) => Promise<string[]>;
  everyMs?: number;
}

/** Builds and follows the index of each campaign where one of its readers lately opened the app, so that none waits for it. */
export function keepWarm<Index>(
  name: string,
  kind: IndexKind<Index>,
  readers: Role[],
  {
    prepare,
    partsOf = () => Promise.resolve([""]),
    everyMs = 15_000,
  }: Warming<Index> = {},
): Chore {
  return {
    name,
    everyMs,
    atStart: true,
    async run(services, stopping) {
      const campaigns = await activeCampaigns(services, readers);
      for (const { id } of campaigns)
        for (const partId of await partsOf(transactIn(services, id))) {
          if (stopping?.aborted || !kind.hasRoom(services, id, partId))
            continue;
          const index = await kind.open(services, id, partId);
          await prepare?.(index, stopping);
        }
    },
  };
}
