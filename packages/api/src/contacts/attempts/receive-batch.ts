import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { attemptSchema } from "@field/validators/contacts/attempts";
import type {
  AttemptCapture,
  BatchReceipt,
} from "@field/validators/contacts/attempts";

import { describeZodError } from "../../platform/errors";
import type { Membership } from "../../platform/identify";
import { AFTER_REMOVAL, announceIfLate, madeAsMember } from "../../team";
import { saveAttempts } from "./save-attempts";

/** The id exactly as it was sent, so that the device can match the answer to its outbox. */
function sentId(item: unknown): string {
  const id = item instanceof Object && "id" in item ? item.id : undefined;
  return typeof id === "string" ? id : "";
}

/** Answers for each item by itself, so that a bad one never keeps the rest in the outbox. */
export async function receiveBatch(
  scope: CampaignScope,
  member: Membership,
  items: unknown[],
): Promise<BatchReceipt> {
  const parsed = items.map((item) => attemptSchema.safeParse(item));
  const captures = new Map<string, AttemptCapture>();
  for (const { data } of parsed)
    if (data && !captures.has(data.id)) captures.set(data.id, data);
  const timely = madeAsMember(member, [...captures.values()]);
  const refusals = await saveAttempts(scope, member, timely);
  await announceIfLate(
    scope,
    member,
    timely.filter(({ id }) => !refusals.has(id)),
  );
  for (const { id } of difference([...captures.values()], timely))
    refusals.set(id, AFTER_REMOVAL);

  const receipt: BatchReceipt = { accepted: [], rejected: [] };
  parsed.forEach(({ data, error }, position) => {
    const id = sentId(items[position]);
    const reason = data ? refusals.get(data.id) : describeZodError(error);
    if (reason) receipt.rejected.push({ id, reason });
    else receipt.accepted.push(id);
  });
  return receipt;
}
