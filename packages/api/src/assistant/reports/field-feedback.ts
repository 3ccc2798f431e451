import { desc, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { inLanguage, plural, t } from "@field/rules/platform/translate";
import { QUALITY_REASON_WORDS } from "@field/rules/platform/wording";
import type { Answers } from "@field/validators/contacts/scripts";
import { traitSql } from "@field/validators/platform/outcomes";

import { readQuestions } from "../../map";
import { storedAnswers } from "../../voters";
import { limitedTo } from "../reader";
import type { Report, ReportRequest } from "./report";
import type { Tally } from "./sentences";
import { breakdown, largest, supportBreakdown } from "./sentences";
import { attemptsAskedAbout, sayLimits, whoHas } from "./within-limits";

const MOST = { conversations: 2_000, questions: 4, notes: 40, noteLength: 400 };

const tallyOf = (labels: string[]): Tally =>
  largest(labels.map((label) => [label, 1]));

export async function fieldFeedback(request: ReportRequest): Promise<Report> {
  const { read, quote } = request;
  const own = limitedTo(request);
  const { talks, questions } = await read(async (scope) => ({
    talks: await scope.db
      .select({
        support: attempt.support,
        reasons: attempt.qualityReasons,
        answers: sql<Answers>`${sql.raw(storedAnswers("answers"))}`,
        notes: attempt.notes,
      })
      .from(attempt)
      .where(
        ofCampaign(
          scope,
          attempt,
          sql.raw(traitSql("conversation")),
          attemptsAskedAbout(request),
        ),
      )
      .orderBy(desc(attempt.capturedAt))
      .limit(MOST.conversations),
    questions: await readQuestions(scope),
  }));
  return inLanguage(request.language, () => {
    if (!talks.length)
      return {
        facts: [
          ...sayLimits(request),
          t(
            "{who} logged no conversations yet, so there is no feedback to summarize.",
            { who: whoHas(request) },
          ),
        ],
      };

    const notes = talks.map(({ notes }) => notes).filter(Boolean);
    const counts = {
      talks: plural(talks.length, "# conversation", "# conversations"),
      notes: plural(notes.length, "# note", "# notes"),
    };
    const answered = questions
      .map(({ key, text, options }) => ({
        text,
        chosen: talks
          .flatMap(({ answers }) => answers[key] ?? [])
          .filter((option) => options.includes(option)),
      }))
      .sort((a, b) => b.chosen.length - a.chosen.length)
      .slice(0, MOST.questions);
    return {
      facts: [
        ...sayLimits(request),
        own
          ? t("This is from your latest {talks}, with {notes}.", counts)
          : request.limits.members.length
            ? t("{who} lately logged {talks}, with {notes}.", {
                ...counts,
                who: whoHas(request),
              })
            : t(
                "This is from the team's latest {talks}, with {notes}.",
                counts,
              ),
        ...supportBreakdown(
          (level) => talks.filter(({ support }) => support === level).length,
        ),
        ...answered.flatMap(({ text, chosen }) =>
          breakdown(
            `“${quote(text)}”`,
            tallyOf(chosen).map(([option, count]) => [quote(option), count]),
          ),
        ),
        ...breakdown(
          "In quality conversations",
          tallyOf(
            talks.flatMap(({ reasons }) =>
              reasons.map((reason) => t(QUALITY_REASON_WORDS[reason])),
            ),
          ),
        ),
      ],
      // Cut after redaction: half a name may be an everyday word.
      notes: notes
        .slice(0, MOST.notes)
        .map((note) => quote(note).slice(0, MOST.noteLength)),
    };
  });
}
