import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { filterCharts } from "@field/rules/map/filter-charts";
import { inLanguage, plural, t } from "@field/rules/platform/translate";

import { dispatchedTo } from "../../doors";
import { profileVoters } from "../../map";
import type { Membership } from "../../platform/identify";
import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import { breakdown } from "./sentences";

async function ownVoters(
  scope: CampaignScope,
  member: Membership,
): Promise<number[]> {
  const tried = await scope.db
    .selectDistinct({ ordinal: attempt.voterOrdinal })
    .from(attempt)
    .where(
      ofCampaign(
        scope,
        attempt,
        eq(attempt.memberId, member.id),
        attempt.stands,
      ),
    );
  const turfs = await dispatchedTo(scope, member.id);
  return [
    ...tried.map(({ ordinal }) => ordinal),
    ...turfs.flatMap(({ voterOrdinals }) => voterOrdinals),
  ];
}

export async function districtProfile(request: ReportRequest): Promise<Report> {
  const { read, member, quote } = request;
  const among = limitedTo(request)
    ? await read((scope) => ownVoters(scope, member))
    : undefined;
  const profile = await profileVoters(request, {}, { among });
  return inLanguage(request.language, () => {
    const { count, doors, callableNumbers, charts } = profile;
    if (!count)
      return {
        facts: [
          among
            ? t(
                "I can profile the voters in your own turfs and calls, and there are none yet.",
              )
            : t("The campaign has no voters yet. Import a voter file first."),
        ],
      };

    const parties = charts.parties.map(({ value, count }) => ({
      value: value && quote(value),
      count,
    }));
    // Scores, and what voters told other people, are not a member's own work.
    const shown = {
      ...charts,
      parties,
      ...(among && { supportScore: [], statedSupport: [] }),
    };
    return {
      facts: [
        t(
          "{where} {voters}, with {doors} to knock and {numbers} that can be called.",
          {
            where: among
              ? t("Your turfs and calls cover")
              : t("The district has"),
            voters: plural(count, "# voter", "# voters"),
            doors: plural(doors, "# door", "# doors"),
            numbers: plural(
              callableNumbers,
              "# phone number",
              "# phone numbers",
            ),
          },
        ),
        ...filterCharts({}, { ...profile, charts: shown }).flatMap(
          ({ title, bars, rest, restLabel }) =>
            breakdown(
              t(title),
              [
                ...bars.map((bar): [string, number] => [
                  t(bar.label),
                  bar.count,
                ]),
                [
                  t(restLabel).replace(/^./, (first) => first.toUpperCase()),
                  rest,
                ],
              ],
              count,
            ),
        ),
      ],
    };
  });
}
