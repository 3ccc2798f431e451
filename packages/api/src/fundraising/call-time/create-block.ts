import { callBlock } from "@field/db/schema/fundraising/donors";
import { describeSearch } from "@field/rules/fundraising/donor-wording";
import { counted } from "@field/rules/platform/wording";
import type { BlockInput } from "@field/validators/fundraising/call-time";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";

import { readList } from "../../map";
import { refuse } from "../../platform/errors";
import type { Membership } from "../../platform/identify";
import { everyTime } from "../../platform/repeats/once";
import type { Once } from "../../platform/repeats/once";
import type { Services, Transact } from "../../platform/services";
import { findDonors } from "../donors/search/find-donors";
import { prospectsFromList } from "./prospects-from-list";
import { prospectsFromSearch } from "./prospects-from-search";

interface Asker {
  services: Services;
  transact: Transact;
  member: Membership;
}

async function chooseProspects(
  { services, transact, member }: Asker,
  { from, size }: BlockInput,
): Promise<{ title: string; prospectIds: string[] }> {
  if ("search" in from) {
    const donors = await findDonors(services, member.campaignId, from.search);
    return {
      title: describeSearch(from.search),
      prospectIds: await prospectsFromSearch(transact, donors, size),
    };
  }
  return transact(async (scope) => {
    const { name, count } = await readList(scope, from.listId);
    if (count > DONOR_LIMITS.listVoters)
      throw refuse(
        "BAD_REQUEST",
        `Call time draws on lists of up to ${counted(DONOR_LIMITS.listVoters, "voter")}. Choose a narrower one.`,
      );
    return {
      title: name,
      prospectIds: await prospectsFromList(scope, from.listId, size),
    };
  });
}

export async function createBlock(
  asker: Asker,
  input: BlockInput,
  once: Once = everyTime,
): Promise<{ id: string }> {
  const [startsAt, endsAt] = [new Date(input.start), new Date(input.end)];
  if (endsAt <= startsAt)
    throw refuse("BAD_REQUEST", "end: The end must come after the start.");
  const chosen = await chooseProspects(asker, input);
  if (!chosen.prospectIds.length)
    throw refuse(
      "BAD_REQUEST",
      "Nobody here can be called. People with no number, on the do-not-call list or who want no contact are left out.",
    );
  const [block] = await asker.transact(
    once(({ db, campaignId }) =>
      db
        .insert(callBlock)
        .values({
          ...chosen,
          campaignId,
          ownerId: asker.member.id,
          startsAt,
          endsAt,
        })
        .returning({ id: callBlock.id }),
    ),
  );
  return block!;
}
