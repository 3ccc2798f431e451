import { inLanguage, plural } from "@field/rules/platform/translate";
import { counted, formatCount } from "@field/rules/platform/wording";

import { feedCounts, feedSource } from "../../contacts";
import { countBits, openIndex, readGoal } from "../../map";
import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import { percent } from "./sentences";
import { whoHas } from "./within-limits";

export async function goalReport(request: ReportRequest): Promise<Report> {
  const { votes, supporters, supportersVoted, daysLeft, dailyPace } =
    await readGoal(request);
  const { voters } = await openIndex(
    request.services,
    request.member.campaignId,
  );
  const identified = counted(supporters, "supporter");
  const goal = [
    votes === null
      ? `No vote goal is set; set one on the map. You have identified ${identified}.`
      : `The goal is ${counted(votes, "vote")}, and you have identified ${identified} (${percent(supporters, votes)}).`,
    ...(dailyPace && daysLeft !== null
      ? [
          `With ${counted(daysLeft, "day")} left, that takes ${formatCount(dailyPace)} more a day.`,
        ]
      : []),
  ].join(" ");
  const ballots = `Ballots are in from ${counted(countBits(voters.alreadyVoted.bits), "voter")}, including ${formatCount(supportersVoted)} of your ${identified}.`;
  return {
    facts: /ballot|voted/i.test(request.question)
      ? [ballots, goal]
      : [goal, ballots],
  };
}

export async function followUpsReport(request: ReportRequest): Promise<Report> {
  const owners = limitedTo(request) ? [request.member] : request.limits.members;
  let [open, done] = [0, 0];
  for (const ownerId of owners.length
    ? new Set(owners.map(({ id }) => id))
    : [undefined]) {
    const feed = await feedSource(request, { ownerId });
    const counts = await request.read((scope) => feedCounts(scope, feed));
    open += counts.open;
    done += counts.done;
  }
  return inLanguage(request.language, () => ({
    facts: [
      plural(
        open,
        "{who} # open follow-up, and {done} done.",
        "{who} # open follow-ups, and {done} done.",
        {
          who: whoHas(request),
          done: formatCount(done),
        },
      ),
    ],
  }));
}
