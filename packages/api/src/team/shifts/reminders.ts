import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { shift, shiftSignUp } from "@field/db/schema/team/shifts";
import { closestLanguage } from "@field/rules/platform/app-languages";
import { DAY_MS, MINUTE_MS } from "@field/rules/platform/durations";
import { inLanguage } from "@field/rules/platform/translate";

import { logFailure } from "../../platform/errors";
import type { Chore } from "../../platform/jobs/job";
import { countUse, usesSoFar } from "../../platform/limits/count-use";
import { sendMail } from "../../platform/send-mail";
import type { Mail } from "../../platform/send-mail";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { describeAccount } from "../auth/describe-account";
import { readCampaign } from "../campaigns/read-campaign";
import { currentMember } from "../members/team";
import { linkFor } from "./calendar-file";
import { shiftMail } from "./shift-mail";
import { loadShift } from "./shift-rows";

type SignUp = typeof shiftSignUp.$inferSelect;
type Key = Pick<SignUp, "campaignId" | "shiftId" | "memberId">;

const DUE = `
  select u.campaign_id as "campaignId", u.shift_id as "shiftId", u.member_id as "memberId"
  from shift s join shift_sign_up u on u.campaign_id = s.campaign_id and u.shift_id = s.id
  where s.ends_at > $1 and (u.known_revision < s.revision
    or u.reminded_at is null and s.canceled_at is null and s.starts_at between $1 and $2)
  order by s.starts_at`;

/** Nobody has checked that a contact address is the member's own. */
const mailLimit = ({ memberId }: Key) => ({
  key: `shift-mail:${memberId}`,
  allowed: 10,
  windowSeconds: 86_400,
});

/** Mails a reminder the day before, and word of a move or a cancellation at once. */
export const shiftMailChore: Chore = {
  name: "shift mail",
  everyMs: 5 * MINUTE_MS,
  async run(services, stopping) {
    if (!services.settings.SMTP_URL) return;
    const now = services.now();
    const tomorrow = new Date(+now + DAY_MS);
    for (const key of await services.database.sql<Key>(DUE, [now, tomorrow]))
      if (!stopping?.aborted) await mailOnce(services, key);
  },
};

async function mailOnce(services: Services, key: Key): Promise<void> {
  const transact = transactIn(services, key.campaignId);
  const claimed = await transact((scope) => claimMail(services, scope, key));
  if (!claimed) return;
  try {
    await sendMail(services, claimed.address, claimed.mail);
    await countUse(services.database, services.now(), mailLimit(key));
  } catch (error) {
    logFailure(services.log, error, { service: "mail" });
    const { command, responseCode = 0 } = error as {
      command?: string;
      responseCode?: number;
    };
    // Only an address that was refused for good is not tried again.
    if (command === "RCPT TO" && responseCode >= 500) return;
    await transact((scope) => noteMailed(scope, claimed.before));
  }
}

/** Marks the mail as sent before it goes, so that no other process sends it too. */
async function claimMail(
  services: Services,
  scope: CampaignScope,
  key: Key,
): Promise<{ before: SignUp; address: string; mail: Mail } | undefined> {
  const { db, now } = scope;
  const member = await currentMember(scope, { id: key.memberId });
  if (!member?.userId) return undefined;
  const address =
    member.contactEmail ?? (await describeAccount(scope, member.userId)).email;
  const limit = mailLimit(key);
  if (!address || (await usesSoFar(scope, now, limit)) >= limit.allowed)
    return undefined;

  const [before] = await db
    .select()
    .from(shiftSignUp)
    .where(isSignUp(key))
    .for("update");
  const [row] = await db
    .select()
    .from(shift)
    .where(ofCampaign(scope, shift, eq(shift.id, key.shiftId)));
  if (!before || !row) return undefined;
  const isChanged = before.knownRevision < row.revision;
  const isSoon = +row.startsAt - +now <= DAY_MS;
  if (!isChanged && (before.remindedAt || !isSoon)) return undefined;
  await noteMailed(scope, {
    ...before,
    knownRevision: row.revision,
    remindedAt: isSoon ? now : null,
  });

  const occasion = {
    isChanged,
    campaignName: (await readCampaign(scope)).name,
    link: row.canceledAt
      ? null
      : await linkFor(services, scope, await loadShift(scope, row.id), member),
  };
  const mail = await inLanguage(closestLanguage(before.language), () =>
    shiftMail(row, occasion),
  );
  return { before, address, mail };
}

const isSignUp = (key: Key) =>
  ofCampaign(
    key,
    shiftSignUp,
    eq(shiftSignUp.shiftId, key.shiftId),
    eq(shiftSignUp.memberId, key.memberId),
  );

async function noteMailed(
  { db }: CampaignScope,
  { knownRevision, remindedAt, ...key }: SignUp,
): Promise<void> {
  await db
    .update(shiftSignUp)
    .set({ knownRevision, remindedAt })
    .where(isSignUp(key));
}
