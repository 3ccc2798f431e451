import {
  scriptAsText,
  templateMessage,
  templateScript,
} from "@field/rules/assistant/assistant-drafts";
import type { AssistantRequest } from "@field/rules/assistant/assistant-request";
import { inLanguage, t } from "@field/rules/platform/translate";
import type { AssistantReply } from "@field/validators/assistant/assistant";
import { reportsFor } from "@field/validators/assistant/assistant-options";

import type { Reader } from "./reader";
import { readCampaignName } from "./reader";
import { REPORTS } from "./reports";

const BEYOND_ME =
  /* i18n */ "No model is connected, and that question is beyond what I can answer without one. Try one of the suggestions.";
const SCRIPT_FOLLOWS =
  /* i18n */ "Here is a script from a template. Words in braces are filled in on each call.";
const MESSAGE_FOLLOWS =
  /* i18n */ "Here is a message from a template. Fill in the words in brackets.";

const say = (text: string): AssistantReply => ({ text, actions: [] });
const asWritten = (text: string): string => text;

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
  if (!reportsFor(reader.member.role).includes(request))
    return say(
      await worded(
        /* i18n */ "Fundraising figures are for finance directors and admins.",
      ),
    );
  const { facts } = await REPORTS[request].build({
    ...reader,
    question,
    name: asWritten,
    quote: asWritten,
  });
  return say(facts.join("\n\n"));
}
