import type { CampaignScope } from "@field/db";

import { refuse } from "../../platform/errors";
import type { FeedSource } from "./feed-source";

/** The ordinals of the active voters in the filtered feed, each once. */
export async function feedVoters(
  { sql }: CampaignScope,
  { source, params }: FeedSource,
): Promise<number[]> {
  const [row] = await sql<{ ordinals: number[] | null }>(
    `select array_agg(distinct a.voter_ordinal) as ordinals ${source} and v.active`,
    params,
  );
  if (!row?.ordinals)
    throw refuse("BAD_REQUEST", "No conversation matches these filters.");
  return row.ordinals;
}
