import { z } from "zod";

import { readCents } from "@field/rules/fundraising/money";
import type { ActBlueHook } from "@field/validators/fundraising/integrations";

import type { RequestContext } from "../../../platform/context";
import { refuse } from "../../../platform/errors";
import { transactIn } from "../../../platform/services";
import { readPerson } from "../../donors/import/read-person";
import { actBlueRef } from "../../donors/import/read-row";
import type { IncomingGift } from "../../donors/ledger/record-gifts";
import { recordInSlices } from "../../donors/ledger/record-in-slices";
import { readWebhook } from "../read-webhook";
import { updateActBlue } from "./connection";
import { checkWebhookLogin } from "./webhook-login";

const word = z.union([z.string().trim(), z.number().transform(String)]);
const id = word.pipe(z.string().regex(/^[\w-]{1,40}$/, "must be an id"));
const optional = word.nullish();

const noticeSchema = z.object({
  donor: z.object({
    firstname: optional,
    lastname: optional,
    email: optional,
    phone: optional,
  }),
  contribution: z.object({
    status: optional,
    createdAt: optional,
    refundedAt: optional,
  }),
  lineitems: z
    .array(
      z.object({
        lineitemId: id,
        entityId: id.nullish(),
        amount: word,
        paidAt: optional,
        refundedAt: optional,
      }),
    )
    .max(1_000),
});

function giftsIn(
  { donor, contribution, lineitems }: z.infer<typeof noticeSchema>,
  hook: ActBlueHook,
): IncomingGift[] {
  // A cancellation stops later payments and takes no money back.
  if (
    hook === "cancellation" ||
    (hook === "donation" && contribution.status !== "approved")
  )
    return [];
  const person = readPerson(
    `${donor.firstname ?? ""} ${donor.lastname ?? ""}`,
    donor.email,
    donor.phone,
  );
  // A refund that names none of its line items is of them all.
  const isWhollyRefunded =
    (hook === "refund" || Boolean(contribution.refundedAt)) &&
    !lineitems.some(({ refundedAt }) => refundedAt);
  return lineitems.map((item) => {
    const refunded = isWhollyRefunded || Boolean(item.refundedAt);
    const cents = readCents(
      refunded ? item.amount.replace(/^-/, "") : item.amount,
    );
    // The day as ActBlue wrote it, which is the day in its own reports.
    const date = z.iso
      .date()
      .safeParse((item.paidAt ?? contribution.createdAt)?.slice(0, 10)).data;
    if (!cents || !date)
      throw refuse(
        "BAD_REQUEST",
        `Line item ${item.lineitemId} needs an amount above zero and a paidAt time.`,
      );
    return {
      person,
      cents,
      date,
      refunded,
      source: "actblue",
      sourceRef: actBlueRef(item.lineitemId),
      recipientId: item.entityId,
    };
  });
}

/** Commits a webhook's news before answering. Repeats and any order give the same totals. */
export async function receiveNotice(
  { services, request, rawBody }: RequestContext,
  campaignId: string,
  hook: ActBlueHook,
): Promise<void> {
  // The campaign in the address is believed only once its own login has been given.
  const transact = transactIn(services, campaignId);
  await transact((scope) =>
    checkWebhookLogin(scope, request.headers.authorization),
  );
  await recordInSlices(
    transact,
    giftsIn(readWebhook(noticeSchema, await rawBody()), hook),
    // A webhook cannot be asked for again, and the entity id may have been mistyped.
    { keepsOthers: true },
  );
  await transact((scope) => updateActBlue(scope, { lastWebhookAt: scope.now }));
}
