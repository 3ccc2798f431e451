import type { SQL } from "drizzle-orm";
import { and, eq, inArray, isNotNull } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { turf } from "@field/db/schema/doors/turfs";
import { naturalOrder } from "@field/rules/platform/natural-order";
import type { TurfOutline } from "@field/validators/doors/turfs";

import { found, refuse } from "../platform/errors";
import type { Membership } from "../platform/identify";
import { isAssigned, workOf } from "../team";

export type TurfRow = typeof turf.$inferSelect;

export type TurfHead = Pick<
  TurfRow,
  "id" | "name" | "listId" | "scriptId" | "dispatchedAt"
>;

const byName = (a: TurfHead, b: TurfHead): number =>
  naturalOrder.compare(a.name, b.name);

export function isTurf(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(eq(turf.campaignId, campaignId), eq(turf.id, id));
}

/** By name. */
export async function findTurfs(
  { db, campaignId }: CampaignScope,
  condition?: SQL,
): Promise<TurfRow[]> {
  const rows = await db
    .select()
    .from(turf)
    .where(and(eq(turf.campaignId, campaignId), condition))
    .orderBy(turf.id);
  return rows.sort(byName);
}

/** Every turf by name, without its voters or shape. */
export async function turfHeads({
  db,
  campaignId,
}: CampaignScope): Promise<TurfHead[]> {
  const { id, name, listId, scriptId, dispatchedAt } = turf;
  const heads = await db
    .select({ id, name, listId, scriptId, dispatchedAt })
    .from(turf)
    .where(eq(turf.campaignId, campaignId))
    .orderBy(id);
  return heads.sort(byName);
}

export function turfOutlines({
  db,
  campaignId,
}: CampaignScope): Promise<TurfOutline[]> {
  return db
    .select({ id: turf.id, polygon: turf.polygon })
    .from(turf)
    .where(eq(turf.campaignId, campaignId));
}

export function dispatchedTo(
  scope: CampaignScope,
  memberId: string,
): Promise<TurfRow[]> {
  const assigned = workOf(scope, memberId);
  return findTurfs(
    scope,
    and(isNotNull(turf.dispatchedAt), inArray(turf.id, assigned)),
  );
}

/** An admin reads any turf; anyone else, only one that was dispatched to them. */
export async function readableTurf(
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<TurfRow> {
  const row = found((await findTurfs(scope, eq(turf.id, id)))[0], "turf");
  if (member.role === "admin") return row;
  if (row.dispatchedAt && (await isAssigned(scope, id, member.id))) return row;
  throw refuse("FORBIDDEN", /* i18n */ "This turf is not assigned to you.");
}

/** The turf, held against other writers until the transaction ends. */
export async function lockTurf(
  scope: CampaignScope,
  id: string,
): Promise<TurfRow> {
  const [row] = await scope.db
    .select()
    .from(turf)
    .where(isTurf(scope, id))
    .for("no key update");
  return found(row, "turf");
}
