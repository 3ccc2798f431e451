import type { CampaignScope } from "@field/db";
import { counted } from "@field/rules/platform/wording";
import type { TagCount, Tagged, Tagging } from "@field/validators/map/tags";

import { found } from "../../platform/errors";
import { inSlices } from "../../platform/in-slices";
import type { Transact } from "../../platform/services";
import { recordAction } from "../../team";
import { lockVoter } from "../../voters";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { profileVoters } from "../voter-index/evaluate-filters";
import { readListOrdinals } from "../voter-index/read-list-ordinals";

const CHANGES = {
  // A tag that an answer gave becomes the admin's, so that undoing the call leaves it.
  add: {
    did: "Put the tag",
    on: "on",
    statement: `
      insert into voter_tag (campaign_id, tag, ordinal) select $1, $2, unnest($3::int[])
      on conflict (campaign_id, tag, ordinal) do update set from_answer = false where voter_tag.from_answer
      returning ordinal`,
  },
  remove: {
    did: "Took the tag",
    on: "off",
    statement:
      "delete from voter_tag where campaign_id = $1 and tag = $2 and ordinal = any ($3) returning ordinal",
  },
};

/** Every tag in use, with how many active voters have it. */
export async function listTags(reader: IndexReader): Promise<TagCount[]> {
  const { options } = await profileVoters(reader, {}, { openChip: "tags" });
  return options.tags!.flatMap(({ value, count }) =>
    value === null ? [] : { tag: value, count },
  );
}

/** Safe to repeat, which finishes a large list that was cut short. */
export async function changeTag(
  admin: IndexReader & { transact: Transact; member: { id: string } },
  change: keyof typeof CHANGES,
  tagging: Tagging,
): Promise<Tagged> {
  const { did, on, statement } = CHANGES[change];
  const ordinals = await admin.transact((scope) => votersOf(scope, tagging));
  const tag = spelling(tagging.tag, await listTags(admin));
  const changed = new Set<number>();
  await inSlices(admin.transact, ordinals, async (scope, slice) => {
    const rows = await scope.sql<{ ordinal: number }>(statement, [
      scope.campaignId,
      tag,
      slice,
    ]);
    for (const { ordinal } of rows) changed.add(ordinal);
    scope.touchVoters(rows.map(({ ordinal }) => ordinal));
  });
  if (changed.size > 0)
    await admin.transact((scope) =>
      recordAction(
        scope,
        admin.member.id,
        "change",
        `${did} "${tag}" ${on} ${counted(changed.size, "voter")}`,
      ),
    );
  return { tag, changed: changed.size };
}

async function votersOf(
  scope: CampaignScope,
  { voterId, listId }: Tagging,
): Promise<number[]> {
  return listId
    ? found(await readListOrdinals(scope, listId), "list")
    : [(await lockVoter(scope, voterId!)).ordinal];
}

/** "yard sign" is the campaign's "Yard sign". */
function spelling(typed: string, inUse: TagCount[]): string {
  const alike = inUse
    .map(({ tag }) => tag)
    .filter((tag) => tag.toLowerCase() === typed.toLowerCase());
  return alike.includes(typed) ? typed : (alike[0] ?? typed);
}
