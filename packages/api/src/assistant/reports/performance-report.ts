import { isContact } from "@field/rules/is-contact";
import { sumOf } from "@field/rules/sum-of";
import { counted, formatCount, OUTCOME_WORDS } from "@field/rules/wording";
import type { Channel, Outcome } from "@field/validators/enums";
import { CHANNELS } from "@field/validators/enums";

import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import { breakdown, largest, percent } from "./sentences";

interface Group {
  memberId: string;
  memberName: string;
  channel: Channel;
  outcome: Outcome;
  results: number;
  recent: number;
  quality: number;
}

const GROUPS = `
  select member_id as "memberId", display_name as "memberName", channel, outcome, results, recent, quality
  from (select member_id, channel, outcome, count(*) as results, count(*) filter (where quality) as quality,
          count(*) filter (where captured_at > $3::timestamptz - interval '7 days') as recent
        from attempt where campaign_id = $1 and stands and ($2::uuid is null or member_id = $2)
        group by 1, 2, 3) groups
  join member on member.campaign_id = $1 and member.id = member_id`;

const CHANNEL_WORDS: Record<Channel, string> = {
  phone: "call",
  door: "door result",
};
function channelFacts(
  who: string,
  channel: Channel,
  groups: Group[],
): string[] {
  const results = sumOf(groups, ({ results }) => results);
  if (!results) return [];
  const contacts = sumOf(groups.filter(isContact), ({ results }) => results);
  return [
    `${who} logged ${counted(results, CHANNEL_WORDS[channel])}, ${formatCount(sumOf(groups, ({ recent }) => recent))} in the last 7 days. ${formatCount(contacts)} reached the voter (${percent(contacts, results)}), with ${counted(
      sumOf(groups, ({ quality }) => quality),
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
  const groups = await request.read(({ sql, campaignId, now }) =>
    sql<Group>(GROUPS, [campaignId, own, now]),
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
  return {
    facts: [
      ...CHANNELS.flatMap((channel) =>
        channelFacts(
          who,
          channel,
          groups.filter((group) => group.channel === channel),
        ),
      ),
      ...breakdown(
        "Most quality conversations",
        leaders.map(([id, count]) => [request.name(names.get(id)!), count]),
      ),
    ],
  };
}
