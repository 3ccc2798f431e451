import { and, count, eq, gt, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { attempt, memberTotal } from "@field/db/schema/contacts/attempts";
import { callLog } from "@field/db/schema/fundraising/donors";
import { member } from "@field/db/schema/team/campaigns";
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
import {
  attemptsAskedAbout,
  byWhom,
  during,
  sayLimits,
  whoHas,
} from "./within-limits";

interface Group {
  memberId: string;
  memberName: string;
  channel: Channel;
  outcome: Outcome;
  results: number;
  quality: number;
}

/** The running totals answer for all time; days or a piece of work need the results themselves. */
function readGroups(
  scope: CampaignScope,
  request: ReportRequest,
  isNarrowed: boolean,
): Promise<Group[]> {
  const table = isNarrowed ? attempt : memberTotal;
  const { memberId, channel, outcome } = table;
  const [results, quality] = isNarrowed
    ? [sql`count(*)`, sql`count(*) filter (where ${attempt.quality})`]
    : [sql`sum(${memberTotal.results})`, sql`sum(${memberTotal.quality})`];
  return scope.db
    .select({
      memberId,
      memberName: member.displayName,
      channel: sql<Channel>`${channel}`,
      outcome: sql<Outcome>`${outcome}`,
      results: results.mapWith(Number),
      quality: quality.mapWith(Number),
    })
    .from(table)
    .innerJoin(member, ofCampaign(scope, member, eq(member.id, memberId)))
    .where(
      ofCampaign(
        scope,
        table,
        isNarrowed
          ? attemptsAskedAbout(request)
          : and(gt(memberTotal.results, 0), byWhom(request, memberId)),
      ),
    )
    .groupBy(memberId, member.displayName, channel, outcome);
}

function countLastWeek(
  scope: CampaignScope,
  request: ReportRequest,
): Promise<{ channel: Channel; results: number }[]> {
  const weekAgo = new Date(scope.now.getTime() - 7 * DAY_MS);
  return scope.db
    .select({ channel: attempt.channel, results: count() })
    .from(attempt)
    .where(
      ofCampaign(
        scope,
        attempt,
        attemptsAskedAbout(request),
        gt(attempt.capturedAt, weekAgo),
      ),
    )
    .groupBy(attempt.channel);
}

function countCallTime(
  scope: CampaignScope,
  request: ReportRequest,
): PromiseLike<number> {
  return scope.db.$count(
    callLog,
    ofCampaign(
      scope,
      callLog,
      byWhom(request, callLog.memberId),
      during(request.limits, callLog.loggedAt),
    ),
  );
}

function channelFacts(
  who: string,
  channel: Channel,
  groups: Group[],
  recent: number | undefined,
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
      recent === undefined
        ? /* i18n */ "{who} logged {work}. {contacts} reached the voter ({share}), with {quality}."
        : /* i18n */ "{who} logged {work}, {recent} in the last 7 days. {contacts} reached the voter ({share}), with {quality}.",
      {
        who,
        work,
        recent: formatCount(recent ?? 0),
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
  const { members, turfs, banks, period } = request.limits;
  const isOneWork = turfs.length + banks.length > 0;
  const { groups, lastWeek, callTime } = await request.read(async (scope) => ({
    groups: await readGroups(scope, request, isOneWork || !!period),
    lastWeek: period ? undefined : await countLastWeek(scope, request),
    callTime: isOneWork ? 0 : await countCallTime(scope, request),
  }));
  return inLanguage(request.language, () => {
    const who = whoHas(request);
    const toDonors = callTime
      ? [
          plural(
            callTime,
            "{who} logged # call in call time.",
            "{who} logged # calls in call time.",
            { who },
          ),
        ]
      : [];
    if (!groups.length)
      return {
        facts: [
          ...sayLimits(request),
          toDonors[0] ?? t("{who} logged no calls or doors yet.", { who }),
        ],
      };
    const names = new Map(
      groups.map(({ memberId, memberName }) => [memberId, memberName]),
    );
    const leaders =
      limitedTo(request) || members.length === 1
        ? []
        : largest(groups.map(({ memberId, quality }) => [memberId, quality]));
    const asked = channelAskedAbout(request.question);
    const channels = [...new Set([asked ?? CHANNELS[0], ...CHANNELS])];
    return {
      facts: [
        ...sayLimits(request),
        ...channels.flatMap((channel) =>
          channelFacts(
            who,
            channel,
            groups.filter((group) => group.channel === channel),
            lastWeek &&
              (lastWeek.find((row) => row.channel === channel)?.results ?? 0),
            channel === asked && !(callTime && channel === "phone"),
          ),
        ),
        ...toDonors,
        ...breakdown(
          t("Most quality conversations"),
          leaders.map(([id, count]) => [request.name(names.get(id)!), count]),
        ),
      ],
    };
  });
}
