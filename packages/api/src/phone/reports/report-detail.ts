import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { naturalOrder } from "@field/rules/platform/natural-order";
import { SUPPORT_LEVELS } from "@field/rules/platform/wording";
import type { ReportStep } from "@field/validators/phone/report-options";
import type {
  NamedCounts,
  ReportDetail,
} from "@field/validators/phone/reports";
import { PHONE_OUTCOMES } from "@field/validators/platform/outcomes";

import { answersByQuestion } from "./answers-by-question";
import { callsOverTime } from "./calls-over-time";
import { countsBy, totalCounts } from "./running-tally";
import type { Tally } from "./running-tally";

const byName = (a: NamedCounts, b: NamedCounts) =>
  naturalOrder.compare(a.name, b.name);

export async function reportDetail(
  scope: CampaignScope,
  tally: Tally,
  view: { timeZone: string; step?: ReportStep },
): Promise<ReportDetail> {
  const callers = countsBy(tally, "caller");
  const outcomes = countsBy(tally, "outcome");
  const support = countsBy(tally, "support");
  const members = await scope.db
    .select({ id: member.id, name: member.displayName })
    .from(member)
    .where(ofCampaign(scope, member, isAnyOf(member.id, [...callers.keys()])));
  return {
    totals: totalCounts(tally),
    ...callsOverTime(tally, view.timeZone, view.step),
    outcomes: PHONE_OUTCOMES.map((outcome) => ({
      outcome,
      count: outcomes.get(outcome)?.dials ?? 0,
    }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
    support: SUPPORT_LEVELS.map((level) => ({
      level,
      count: support.get(String(level))?.dials ?? 0,
    })),
    questions: await answersByQuestion(scope, tally),
    callers: members
      .map(({ id, name }) => ({ name, ...callers.get(id)! }))
      .sort(byName),
    precincts: [...countsBy(tally, "precinct")]
      .map(([name, counts]) => ({ name: name ?? "No precinct", ...counts }))
      .sort(byName),
  };
}
