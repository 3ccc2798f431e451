import { formatISO } from "date-fns/formatISO";
import { count, gte, lt, not, sum } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { donation } from "@field/db/schema/fundraising/donors";
import {
  BAND_WORDS,
  GIFT_SOURCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { formatMoney, toDollars } from "@field/rules/fundraising/money";
import { counted } from "@field/rules/platform/wording";
import {
  CAPACITY_BANDS,
  GIFT_SOURCES,
} from "@field/validators/fundraising/donor-options";

import { fundraisingFigures } from "../../fundraising";
import type { Period } from "../read-period";
import type { Report, ReportRequest } from "./report";
import { breakdown } from "./sentences";
import { sayLimits } from "./within-limits";

async function raisedDuring(
  { read }: ReportRequest,
  { from, until }: Period,
): Promise<string> {
  const day = (date: Date): string =>
    formatISO(date, { representation: "date" });
  const [given] = await read((scope) =>
    scope.db
      .select({ gifts: count(), cents: sum(donation.cents) })
      .from(donation)
      .where(
        ofCampaign(
          scope,
          donation,
          not(donation.refunded),
          not(donation.otherCommittee),
          from && gte(donation.date, day(from)),
          lt(donation.date, day(until)),
        ),
      ),
  );
  return `The campaign raised ${formatMoney(toDollars(Number(given!.cents)))} in ${counted(given!.gifts, "gift")}.`;
}

export async function fundraising(request: ReportRequest): Promise<Report> {
  const { read, limits } = request;
  if (limits.period)
    return {
      facts: [
        ...sayLimits({
          ...request,
          limits: { ...limits, turfs: [], banks: [] },
        }),
        await raisedDuring(request, limits.period),
      ],
    };
  const { donors, donorsWhoGave, gifts, callTime, ...money } =
    await read(fundraisingFigures);
  if (!donors)
    return {
      facts: ["There are no donors yet. Add or import them under Donors."],
    };
  const sources = GIFT_SOURCES.map(
    (source) =>
      `• ${GIFT_SOURCE_WORDS[source]}: ${formatMoney(money.raisedBySource[source])}`,
  );
  return {
    facts: [
      `The campaign has raised ${formatMoney(money.raised)} in ${counted(gifts, "gift")} from ${counted(donorsWhoGave, "donor")}, ${formatMoney(money.raisedInLast30Days)} of it in the last 30 days. The average gift is ${formatMoney(money.averageGift)}, and ${formatMoney(money.refunded)} was refunded.`,
      ["By source", ...sources].join("\n"),
      ...breakdown(
        "Donors and prospects by capacity",
        CAPACITY_BANDS.map((band) => [
          BAND_WORDS[band],
          money.donorsByBand[band],
        ]),
        donors,
      ),
      `Call time has brought ${counted(callTime.pledges, "pledge")} worth ${formatMoney(callTime.pledged)} from ${counted(callTime.calls, "call")}.`,
    ],
  };
}
