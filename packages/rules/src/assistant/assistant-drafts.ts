import type { ScriptContent } from "@field/validators/contacts/scripts";

import type { StarterScript } from "../contacts/starter-scripts";
import { atTheDoor, STARTER_SCRIPTS } from "../contacts/starter-scripts";
import { channelAskedAbout } from "./assistant-request";

const TURNOUT =
  /turnout|gotv|get out the vote|election day|plan to vote|voting plan|remind/i;

const SCRIPT_CUES: Partial<Record<StarterScript["id"], RegExp>> = {
  persuasion: /persua|undecided|convinc/i,
  turnout: TURNOUT,
};

const MESSAGES: [RegExp, string][] = [
  [
    /thank.*(don|gift)/i,
    "Thank you for your gift to {campaign}. It pays for the calls and door knocks that win this race.",
  ],
  [
    /thank/i,
    "Thank you for standing with {campaign}. This campaign runs on neighbors like you, and we are glad to have you.",
  ],
  [
    /donat|donor|fundrais|contribut/i,
    "{campaign} is funded by people like you. Could you give [amount] today to help us reach more voters? [link]",
  ],
  [
    /volunteer|shift|recruit/i,
    "{campaign} is talking with voters on [day] at [time]. Can you join us for two hours? No experience is needed.",
  ],
  [
    TURNOUT,
    "Election day is [date]. Do you know when and where you will vote? Reply, and {campaign} will help you make a plan.",
  ],
];
const INTRODUCTION =
  "I'm a volunteer with {campaign}. What matters most to you in this election?";

/** The starter script that best fits a request. */
export function templateScript(request: string): ScriptContent {
  const { content } =
    STARTER_SCRIPTS.find(({ id }) => SCRIPT_CUES[id]?.test(request)) ??
    STARTER_SCRIPTS[0];
  return channelAskedAbout(request) === "door" ? atTheDoor(content) : content;
}

export function templateMessage(request: string, campaignName: string): string {
  const words =
    MESSAGES.find(([cue]) => cue.test(request))?.[1] ?? INTRODUCTION;
  return `Hi [name],\n${words.replace("{campaign}", () => campaignName)}`;
}

/** All that would be saved, to be read before saving it. */
export function scriptAsText({
  title,
  body,
  questions,
  closing,
  voicemail,
  paidForBy,
}: ScriptContent): string {
  const asked = questions.map(
    ({ text, options }, at) =>
      `${at + 1}. ${text}${options.length ? ` (${options.join(" / ")})` : ""}`,
  );
  return [
    title,
    body,
    asked.join("\n"),
    closing,
    voicemail && `Voicemail: ${voicemail}`,
    paidForBy,
  ]
    .filter(Boolean)
    .join("\n\n");
}
