import type {
  ActBlueHook,
  ActBlueWebhooks,
} from "@field/validators/fundraising/integrations";

import type { Caller } from "./caller";

/** A webhook body for one $25 payment by an invented donor, with whatever the test changes. */
export function actBlueNotice(
  lineItem: object = {},
  donor: object = {},
  contribution: object = {},
): object {
  return {
    donor: {
      firstname: "Nora",
      lastname: "Mockwell",
      email: "nora@example.org",
      phone: "6145550142",
      ...donor,
    },
    contribution: {
      orderNumber: "AB1",
      createdAt: "2026-03-02T22:05:00-05:00",
      status: "approved",
      ...contribution,
    },
    lineitems: [
      {
        lineitemId: 101,
        entityId: 7001,
        amount: "25.0",
        paidAt: "2026-03-02T22:05:00-05:00",
        ...lineItem,
      },
    ],
  };
}

/** Sets up the campaign's webhooks, and gives a function that delivers to them as ActBlue would and returns the status. */
export async function connectWebhooks(
  member: Caller,
): Promise<(body: object, hook?: ActBlueHook) => Promise<number>> {
  const { username, password, webhookUrls } = await member.ok<ActBlueWebhooks>(
    "POST",
    "/integrations/actblue",
  );
  const headers = {
    authorization: `Basic ${btoa(`${username}:${password}`)}`,
    "content-type": "application/json",
  };
  return async (body, hook = "donation") =>
    (
      await fetch(webhookUrls[hook], {
        method: "POST",
        headers,
        body: JSON.stringify(body),
      })
    ).status;
}
