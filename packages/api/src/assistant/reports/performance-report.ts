import { sumBy } from "es-toolkit";

import { channelAskedAbout } from "@field/rules/assistant/assistant-request";
import { isContact } from "@field/rules/contacts/is-contact";
import { DAY_MS } from "@field/rules/platform/durations";
import { counted, formatCount } from "@field/rules/platform/wording";
import type { Channel } from "@field/validators/platform/enums";
import { CHANNELS } from "@field/validators/platform/enums";
import type { Outcome } from "@field/validators/platform/outcomes";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import { breakdown, largest, percent } from "./sentences";

interface Group {
  memberId: string;
  memberName: string;
  channel: Channel;
  outcome: Outcome;
  results: number;
  quality: number;
}

const WHOSE = "($2::uuid is null or member_id = $2)";

const GROUPS = `
  select member_id as "memberId", display_name as "memberName", channel, outcome, results, quality
  from member_total total join member on member.campaign_id = $1 and member.id = member_id
  where total.campaign_id = $1 and results > 0 and ${WHOSE}`;

const LAST_WEEK = `
  select count(*) filter (where channel = 'phone') as phone, count(*) filter (where channel = 'door') as door
  from attempt where campaign_id = $1 and stands and captured_at > $3 and ${WHOSE}`;

const CHANNEL_WORDS: Record<Channel, string> = {
  phone: "call",
  door: "door result",
};
function channelFacts(
  who: string,
  channel: Channel,
  groups: Group[],
  recent: number,
  isAskedAbout: boolean,
): string[] {
  const results = sumBy(groups, ({ results }) => results);
  if (!results)
    return isAskedAbout
      ? [`${who} logged no ${CHANNEL_WORDS[channel]}s yet.`]
      : [];
  const contacts = sumBy(groups.filter(isContact), ({ results }) => results);
  return [
    `${who} logged ${counted(results, CHANNEL_WORDS[channel])}, ${formatCount(recent)} in the last 7 days. ${formatCount(contacts)} reached the voter (${percent(contacts, results)}), with ${counted(
      sumBy(groups, ({ quality }) => quality),
      "quality conversation",
    )}.`,
    ...breakdown(
      "Most common results",
      largest(
        groups.map(({ outcome, results }) => [OUTCOME_WORDS[outcome], results]),
      ),
      results,
    ),
  ];
}

export async function performanceReport(
  request: ReportRequest,
): Promise<Report> {
  const own = limitedTo(request);
  const { groups, lastWeek } = await request.read(
    async ({ sql, campaignId, now }) => ({
      groups: await sql<Group>(GROUPS, [campaignId, own]),
      lastWeek: await sql<Record<Channel, number>>(LAST_WEEK, [
        campaignId,
        own,
        new Date(now.getTime() - 7 * DAY_MS),
      ]),
    }),
  );
  const who = own ? "You have" : "The team has";
  if (!groups.length)
    return { facts: [`${who} logged no calls or doors yet.`] };
  const names = new Map(
    groups.map(({ memberId, memberName }) => [memberId, memberName]),
  );
  const leaders = own
    ? []
    : largest(groups.map(({ memberId, quality }) => [memberId, quality]));
  const asked = channelAskedAbout(request.question);
  const channels = [...new Set([asked ?? CHANNELS[0], ...CHANNELS])];
  return {
    facts: [
      ...channels.flatMap((channel) =>
        channelFacts(
          who,
          channel,
          groups.filter((group) => group.channel === channel),
          lastWeek[0]![channel],
          channel === asked,
        ),
      ),
      ...breakdown(
        "Most quality conversations",
        leaders.map(([id, count]) => [request.name(names.get(id)!), count]),
      ),
    ],
  };
}
