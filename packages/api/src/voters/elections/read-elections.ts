import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { election } from "@field/db/schema/voters/elections";
import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";

export type ElectionRow = typeof election.$inferSelect;

/** Election day lasts until it is over in Hawaii. */
const LAST_ZONE_MS = 10 * HOUR_MS;

/** Zero on the day, and negative after it. */
export function daysUntil({ date }: ElectionRow, now: Date): number {
  return (
    Date.parse(date) / DAY_MS -
    Math.floor((now.getTime() - LAST_ZONE_MS) / DAY_MS)
  );
}

/**
 * Of elections in order of date: the admin's choice, or the next. With none ahead it stays the last
 * that the campaign worked on, since ballots are cured after the day.
 */
export function pickCurrent(
  elections: ElectionRow[],
  now: Date,
): ElectionRow | undefined {
  const workedOn = elections.filter(({ origin }) => origin !== "history");
  return (
    elections.find(({ isChosen }) => isChosen) ??
    elections.find((one) => one.isDateExact && daysUntil(one, now) >= 0) ??
    workedOn.findLast(({ isDateExact, isMarked }) => isDateExact || isMarked) ??
    workedOn.at(-1)
  );
}

/** Earliest first. */
export function readElections({
  db,
  campaignId,
}: CampaignScope): Promise<ElectionRow[]> {
  return db
    .select()
    .from(election)
    .where(eq(election.campaignId, campaignId))
    .orderBy(election.date, election.name);
}

export async function currentElection(
  scope: CampaignScope,
): Promise<ElectionRow | undefined> {
  return pickCurrent(await readElections(scope), scope.now);
}

/** When the election before the current one ended. */
export async function currentElectionStart(
  scope: CampaignScope,
): Promise<Date> {
  const elections = await readElections(scope);
  const current = pickCurrent(elections, scope.now);
  const before = elections.findLast(
    ({ date, isDateExact }) => isDateExact && (!current || date < current.date),
  );
  return new Date(before ? Date.parse(before.date) + DAY_MS + LAST_ZONE_MS : 0);
}

/** Latest first. */
export async function listElections(
  scope: CampaignScope,
): Promise<(ElectionRow & { current: boolean })[]> {
  const elections = await readElections(scope);
  const current = pickCurrent(elections, scope.now);
  return elections
    .map((one) => ({ ...one, current: one === current }))
    .reverse();
}
