import {
  BAND_WORDS,
  GIFT_SOURCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { formatMoney } from "@field/rules/fundraising/money";
import { counted } from "@field/rules/platform/wording";
import {
  CAPACITY_BANDS,
  GIFT_SOURCES,
} from "@field/validators/fundraising/donor-options";

import { fundraisingFigures } from "../../fundraising";
import type { Report, ReportRequest } from "./report";
import { breakdown } from "./sentences";

export async function fundraising({ read }: ReportRequest): Promise<Report> {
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
