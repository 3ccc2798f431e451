import { wordsOf } from "@field/rules/assistant/redact";
import { counted, formatCount } from "@field/rules/platform/wording";
import {
  DOOR_OUTCOMES,
  OUTCOME_WORDS,
} from "@field/validators/platform/outcomes";

import type { TurfFigures } from "../../doors";
import { turfFigures } from "../../doors";
import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import { breakdown, largest, percent, supportBreakdown } from "./sentences";

const MOST_TURFS = 10;

const spaced = (text: string): string => ` ${wordsOf(text).join(" ")} `;

/** The turfs with the longest name that the question holds; failing that, the latest to go out. */
function turfsMeant<Turf extends { name: string; dispatchedAt: Date | null }>(
  turfs: Turf[],
  question: string,
): Turf[] {
  const asked = spaced(question);
  const named = turfs.filter(({ name }) => asked.includes(spaced(name)));
  const longest = Math.max(...named.map(({ name }) => name.length));
  return (
    named.length ? named.filter(({ name }) => name.length === longest) : turfs
  )
    .toSorted((a, b) => Number(b.dispatchedAt) - Number(a.dispatchedAt))
    .slice(0, MOST_TURFS);
}

function progress({
  doorsKnocked,
  doors,
  contacted,
  voters,
}: TurfFigures): string {
  return `${formatCount(doorsKnocked)} of ${counted(doors, "door")} knocked (${percent(doorsKnocked, doors)}), and ${formatCount(contacted)} of ${counted(voters, "voter")} contacted`;
}

function nextStep({
  status,
  doors,
  doorsKnocked,
  doorsDone,
  unopened,
}: TurfFigures): string {
  if (status === "draft") return "It has not been dispatched yet.";
  if (status === "complete") return "It is complete.";
  const left = `Still to do: ${counted(doors - doorsKnocked, "door")} not yet knocked, and ${formatCount(doorsKnocked - doorsDone)} to try again.`;
  return unopened
    ? `${left} ${counted(unopened, "volunteer has", "volunteers have")} not opened it.`
    : left;
}

export async function turfAnalysis(request: ReportRequest): Promise<Report> {
  const { read, member, question, name } = request;
  let visible = 0;
  const turfs = await read((scope) =>
    turfFigures(scope, member, (all) => {
      visible = all.length;
      return turfsMeant(all, question);
    }),
  );
  const [turf] = turfs;
  if (!turf)
    return {
      facts: [
        limitedTo(request)
          ? "No turf has been dispatched to you yet."
          : "There are no turfs yet. Cut one from a saved list.",
      ],
    };
  if (turfs.length > 1)
    return {
      facts: [
        `Here are ${turfs.length < visible ? `${turfs.length} of ` : ""}${limitedTo(request) ? "your" : "the"} ${counted(visible, "turf")}, latest first. Name one for a closer look.`,
        turfs
          .map(
            (each) =>
              `• ${name(each.name)}: ${each.status === "draft" ? "not dispatched" : progress(each)}`,
          )
          .join("\n"),
      ],
    };
  return {
    facts: [
      `${name(turf.name)} has ${progress(turf)}.`,
      ...breakdown(
        "Results",
        largest(
          DOOR_OUTCOMES.map((outcome) => [
            OUTCOME_WORDS[outcome],
            turf.outcomes[outcome] ?? 0,
          ]),
        ),
      ),
      ...supportBreakdown((level) => turf.support[level]),
      nextStep(turf),
    ],
  };
}
