import { readRequest } from "@field/rules/assistant/assistant-request";
import { inLanguage, t } from "@field/rules/platform/translate";
import type { AssistantReply } from "@field/validators/assistant/assistant";
import { ASSISTANT_LIMITS } from "@field/validators/assistant/assistant-options";

import { refuse } from "../platform/errors";
import type { Membership } from "../platform/identify";
import { countUse } from "../platform/limits/count-use";
import { answerPlainly } from "./answer-plainly";
import type { Reader } from "./reader";

const DECLINED =
  /* i18n */ "I can't change or delete anything, so nothing was changed. I only read the campaign's figures and write drafts. If your role allows the change, you can make it on its own screen.";

export async function answer(
  reader: Reader,
  question: string,
): Promise<AssistantReply> {
  const request = readRequest(question);
  if (request === "change")
    return {
      text: await inLanguage(reader.language, () => t(DECLINED)),
      actions: [],
    };
  const endpoint = reader.services.settings.ASSISTANT_URL;
  if (!endpoint) return answerPlainly(reader, question, request);

  await countQuestion(reader);
  const { askModel } = await import("./model/ask-model");
  return askModel(reader, question, endpoint);
}

/** Everyone may read a draft; only those who may write scripts are offered Save. */
export function savableBy<Reply extends AssistantReply>(
  { role }: Membership,
  reply: Reply,
): Reply {
  return role === "admin" ? reply : { ...reply, actions: [] };
}

/** Anyone with an invite can ask, and the operator pays for the model. */
async function countQuestion({ services, member }: Reader): Promise<void> {
  const most = ASSISTANT_LIMITS.modelQuestionsPerHour;
  const limit = { key: `assistant:${member.id}`, windowSeconds: 3_600 };
  if ((await countUse(services.database, services.now(), limit)) > most)
    throw refuse(
      "TOO_MANY_REQUESTS",
      /* i18n */ `The assistant takes ${most} questions an hour. Try again later.`,
    );
}
