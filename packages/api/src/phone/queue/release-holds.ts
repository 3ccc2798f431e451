import { and, eq, inArray, lte, not, notInArray } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { phoneHold } from "@field/db/schema/phone/banks";

import { refreshEntries } from "./refresh-entries";

export interface Holds {
  assignmentId?: string;
  memberId?: string;
  phones?: string[];
  except?: string[];
  /** Leaves the holds that last beyond this. */
  endingBy?: Date;
  /** Leaves a number that was dialled and has no result yet. */
  keepDialled?: boolean;
}

export type FreedHold = Pick<
  typeof phoneHold.$inferSelect,
  "assignmentId" | "memberId" | "phone"
>;

/** Frees the holds that match all that is given, and puts their voters back in every queue. */
export async function releaseHolds(
  scope: CampaignScope,
  { assignmentId, memberId, phones, except, endingBy, keepDialled }: Holds,
): Promise<FreedHold[]> {
  const freed = await scope.db
    .delete(phoneHold)
    .where(
      and(
        eq(phoneHold.campaignId, scope.campaignId),
        assignmentId ? eq(phoneHold.assignmentId, assignmentId) : undefined,
        memberId ? eq(phoneHold.memberId, memberId) : undefined,
        phones && inArray(phoneHold.phone, phones),
        except && notInArray(phoneHold.phone, except),
        endingBy && lte(phoneHold.heldUntil, endingBy),
        keepDialled ? not(phoneHold.dialled) : undefined,
      ),
    )
    .returning();
  await refreshEntries(scope, { phones: freed.map(({ phone }) => phone) });
  return freed;
}
