import { inLanguage, plural, t } from "@field/rules/platform/translate";
import { formatCount } from "@field/rules/platform/wording";
import {
  DOOR_OUTCOMES,
  OUTCOME_WORDS,
} from "@field/validators/platform/outcomes";

import type { TurfFigures } from "../../doors";
import { turfFigures } from "../../doors";
import type { Named } from "../read-limits";
import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import { breakdown, largest, percent, supportBreakdown } from "./sentences";

const MOST_TURFS = 10;

/** The turfs that were named; failing that, the latest to go out. */
function turfsMeant<Turf extends { id: string; dispatchedAt: Date | null }>(
  turfs: Turf[],
  named: Named[],
): Turf[] {
  return turfs
    .filter((turf) => !named.length || named.some(({ id }) => id === turf.id))
    .toSorted((a, b) => Number(b.dispatchedAt) - Number(a.dispatchedAt))
    .slice(0, MOST_TURFS);
}

function progress({
  doorsKnocked,
  doors,
  contacted,
  voters,
}: TurfFigures): string {
  return t(
    "{knocked} of {doors} knocked ({share}), and {contacted} of {voters} contacted",
    {
      knocked: formatCount(doorsKnocked),
      doors: plural(doors, "# door", "# doors"),
      share: percent(doorsKnocked, doors),
      contacted: formatCount(contacted),
      voters: plural(voters, "# voter", "# voters"),
    },
  );
}

function nextStep({
  status,
  doors,
  doorsKnocked,
  doorsDone,
  unopened,
}: TurfFigures): string {
  if (status === "draft") return t("It has not been dispatched yet.");
  if (status === "complete") return t("It is complete.");
  const again = formatCount(doorsKnocked - doorsDone);
  const left = plural(
    doors - doorsKnocked,
    "Still to do: # door not yet knocked, and {again} to try again.",
    "Still to do: # doors not yet knocked, and {again} to try again.",
    { again },
  );
  return unopened
    ? plural(
        unopened,
        "{left} # volunteer has not opened it.",
        "{left} # volunteers have not opened it.",
        { left },
      )
    : left;
}

export async function turfAnalysis(request: ReportRequest): Promise<Report> {
  const { read, member, limits, name } = request;
  let visible = 0;
  const turfs = await read((scope) =>
    turfFigures(scope, member, (all) => {
      visible = all.length;
      return turfsMeant(all, limits.turfs);
    }),
  );
  return inLanguage(request.language, () => {
    const [turf] = turfs;
    if (!turf)
      return {
        facts: [
          limitedTo(request)
            ? t("No turf has been dispatched to you yet.")
            : t("There are no turfs yet. Cut one from a saved list."),
        ],
      };
    const shown = turfs.length;
    const all = limitedTo(request)
      ? plural(visible, "your # turf", "your # turfs")
      : plural(visible, "the # turf", "the # turfs");
    if (shown > 1)
      return {
        facts: [
          shown < visible
            ? t(
                "Here are {shown} of {all}, latest first. Name one for a closer look.",
                { shown, all },
              )
            : t("Here are {all}, latest first. Name one for a closer look.", {
                all,
              }),
          turfs
            .map(
              (each) =>
                `• ${name(each.name)}: ${each.status === "draft" ? t("not dispatched") : progress(each)}`,
            )
            .join("\n"),
        ],
      };
    return {
      facts: [
        t("{name} has {progress}.", {
          name: name(turf.name),
          progress: progress(turf),
        }),
        ...breakdown(
          t("Results"),
          largest(
            DOOR_OUTCOMES.map((outcome) => [
              t(OUTCOME_WORDS[outcome]),
              turf.outcomes[outcome] ?? 0,
            ]),
          ),
        ),
        ...supportBreakdown((level) => turf.support[level]),
        nextStep(turf),
      ],
    };
  });
}
