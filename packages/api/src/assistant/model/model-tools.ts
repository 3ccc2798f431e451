import type { Tool, ToolSet } from "ai";
import { tool } from "ai";
import { z } from "zod";

import type { ReportName } from "@field/validators/assistant/assistant-options";
import { reportsFor } from "@field/validators/assistant/assistant-options";
import { createScriptSchema } from "@field/validators/contacts/script-requests";
import type { ScriptContent } from "@field/validators/contacts/scripts";

import { describeZodError } from "../../platform/errors";
import type { ReportRequest } from "../reports";
import { buildReport, REPORTS } from "../reports";

interface ToolHooks {
  /** Puts the names of turfs and members back in place of their aliases. */
  reveal: (text: string) => string;
  onScript: (script: ScriptContent) => void;
  /** Gets a report's error, whose text could quote the database and so must not reach the model. */
  onFailure: (error: unknown) => void;
}

const offeredScript = z.object({
  title: z.string(),
  body: z
    .string()
    .describe(
      "What to say first. May use {firstName}, {callerName} and {campaignName}.",
    ),
  questions: z
    .array(
      z.object({ text: z.string(), options: z.array(z.string()).default([]) }),
    )
    .default([]),
  closing: z.string().default(""),
});

/** The role's reports, and a way to show a draft. None of them writes, and no report takes an argument. */
export function modelTools(
  request: ReportRequest,
  { reveal, onScript, onFailure }: ToolHooks,
): ToolSet {
  const reportTool = (name: ReportName): Tool => {
    let built: Promise<unknown> | undefined;
    return tool({
      description: REPORTS[name].about,
      inputSchema: z.object({}),
      execute: () => (built ??= buildReport(name, request).catch(onFailure)),
    });
  };
  return {
    ...Object.fromEntries(
      reportsFor(request.member.role).map((name) => [
        `${name}_report`,
        reportTool(name),
      ]),
    ),
    offer_script: tool({
      description: "Shows the user a draft script. It saves nothing.",
      inputSchema: offeredScript,
      execute: ({ title, body, questions, closing }) => {
        const script = createScriptSchema.safeParse({
          title: reveal(title),
          body: reveal(body),
          closing: reveal(closing),
          questions: questions.map(({ text, options }) => ({
            key: crypto.randomUUID(),
            text: reveal(text),
            options: options.map(reveal),
          })),
        });
        if (!script.success)
          return `Not shown. ${describeZodError(script.error)}`;
        onScript(script.data);
        return "Shown to the user.";
      },
    }),
  };
}
