import { sumBy } from "es-toolkit";

import { channelAskedAbout } from "@field/rules/assistant/assistant-request";
import { isContact } from "@field/rules/contacts/is-contact";
import { DAY_MS } from "@field/rules/platform/durations";
import { inLanguage, plural, t } from "@field/rules/platform/translate";
import { formatCount } from "@field/rules/platform/wording";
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

function channelFacts(
  who: string,
  channel: Channel,
  groups: Group[],
  recent: number,
  isAskedAbout: boolean,
): string[] {
  const results = sumBy(groups, ({ results }) => results);
  const [none, work] =
    channel === "phone"
      ? [
          t("{who} logged no calls yet.", { who }),
          plural(results, "# call", "# calls"),
        ]
      : [
          t("{who} logged no door results yet.", { who }),
          plural(results, "# door result", "# door results"),
        ];
  if (!results) return isAskedAbout ? [none] : [];
  const contacts = sumBy(groups.filter(isContact), ({ results }) => results);
  return [
    t(
      "{who} logged {work}, {recent} in the last 7 days. {contacts} reached the voter ({share}), with {quality}.",
      {
        who,
        work,
        recent: formatCount(recent),
        contacts: formatCount(contacts),
        share: percent(contacts, results),
        quality: plural(
          sumBy(groups, ({ quality }) => quality),
          "# quality conversation",
          "# quality conversations",
        ),
      },
    ),
    ...breakdown(
      t("Most common results"),
      largest(
        groups.map(({ outcome, results }) => [
          t(OUTCOME_WORDS[outcome]),
          results,
        ]),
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
  return inLanguage(request.language, () => {
    const who = own ? t("You have") : t("The team has");
    if (!groups.length)
      return { facts: [t("{who} logged no calls or doors yet.", { who })] };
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
          t("Most quality conversations"),
          leaders.map(([id, count]) => [request.name(names.get(id)!), count]),
        ),
      ],
    };
  });
}
