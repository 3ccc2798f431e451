import {
  scriptAsText,
  templateMessage,
  templateScript,
} from "@field/rules/assistant/assistant-drafts";
import type { AssistantRequest } from "@field/rules/assistant/assistant-request";
import {
  readRequest,
  unreadWords,
} from "@field/rules/assistant/assistant-request";
import { inLanguage, t } from "@field/rules/platform/translate";
import type { AssistantReply } from "@field/validators/assistant/assistant";
import { reportsFor } from "@field/validators/assistant/assistant-options";
import type { ReportName } from "@field/validators/assistant/assistant-options";

import { readLimits } from "./read-limits";
import type { Limits } from "./read-limits";
import type { Reader } from "./reader";
import { readCampaignName } from "./reader";
import { buildReport } from "./reports";

const BEYOND_ME =
  /* i18n */ "No model is connected, and that question is beyond what I can answer without one. Try one of the suggestions.";
const SCRIPT_FOLLOWS =
  /* i18n */ "Here is a script from a template. Words in braces are filled in for each voter.";
const MESSAGE_FOLLOWS =
  /* i18n */ "Here is a message from a template. Fill in the words in brackets.";

const say = (text: string): AssistantReply => ({ text, actions: [] });
const asWritten = (text: string): string => text;

/** A phone bank named "Ballot chase" does not make a question about its calls one about ballots. */
function reportMeant(asked: ReportName, { rest }: Limits): ReportName {
  const unnamed = readRequest(rest);
  return unnamed === "performance" ||
    unnamed === "feedback" ||
    unnamed === "turf"
    ? unnamed
    : asked;
}

/** A turf's own report counts its doors, but for everyone and all time. */
function fittingReport(
  asked: ReportName,
  { members, turfs, period }: Limits,
): ReportName {
  if (asked !== "turf" && asked !== "performance") return asked;
  if (period || members.length > 0) return "performance";
  return turfs.length > 0 ? "turf" : asked;
}

/** The answer with no model: a report in sentences, or a template. */
export async function answerPlainly(
  reader: Reader,
  question: string,
  request: Exclude<AssistantRequest, "change"> | undefined,
): Promise<AssistantReply> {
  const worded = (message: string) =>
    inLanguage(reader.language, () => t(message));
  if (!request) return say(await worded(BEYOND_ME));
  if (request === "script") {
    const script = templateScript(question);
    return {
      text: `${await worded(SCRIPT_FOLLOWS)}\n\n${scriptAsText(script)}`,
      actions: [{ kind: "save_script", script }],
    };
  }
  if (request === "message")
    return say(
      `${await worded(MESSAGE_FOLLOWS)}\n\n${templateMessage(question, await readCampaignName(reader))}`,
    );
  const limits = await readLimits(reader, question);
  const report = fittingReport(reportMeant(request, limits), limits);
  if (!reportsFor(reader.member.role).includes(report))
    return say(
      await worded(
        report === "goal"
          ? /* i18n */ "The goal and ballots are for admins."
          : /* i18n */ "Fundraising figures are for finance directors and admins.",
      ),
    );
  const { facts } = await buildReport(
    report,
    { ...reader, question, limits, name: asWritten, quote: asWritten },
    unreadWords(limits.rest),
  );
  return say(facts.join("\n\n"));
}
