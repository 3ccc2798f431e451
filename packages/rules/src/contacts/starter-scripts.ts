import type {
  Question,
  ScriptContent,
} from "@field/validators/contacts/scripts";

import { QUALITY_REASON_WORDS } from "../platform/wording";
import { linesToKeep } from "./script-translation";
import { STARTER_SPANISH } from "./starter-spanish";

export interface StarterScript {
  id: "voter-id" | "persuasion" | "turnout";
  purpose: string;
  content: ScriptContent;
}

const GREETING =
  "Hi, is this {firstName}? My name is {callerName}, and I'm a volunteer with {campaignName}.";
const MESSAGE =
  "Hi {firstName}, this is {callerName}, a volunteer with {campaignName}.";
const PAID_FOR_BY = "Paid for by {campaignName}.";
const THANKS = `${MESSAGE} Thank you for your time today. Reply here with any question. ${PAID_FOR_BY}`;

const ask = (key: string, text: string, ...options: string[]): Question => ({
  key,
  text,
  options,
  kind: options.length > 0 ? "single" : "text",
});

const after = (
  key: string,
  options: string[],
  question: Question,
): Question => ({
  ...question,
  showIf: { key, options },
});

const anyOf = (question: Question): Question => ({
  ...question,
  kind: "multiple",
});

const acting = (
  question: Question,
  effects: Question["effects"],
): Question => ({ ...question, effects });

const TALKING_POINTS = [
  {
    title: "How did you get my number?",
    text: "Campaigns work from the list of registered voters. If you'd rather not hear from us, I can take you off our list right now.",
  },
  {
    title: "A question that you can't answer",
    text: "That's a good question, and I don't want to guess. May I have someone from {campaignName} get back to you?",
  },
];

const ISSUES = [
  "Cost of living",
  "Schools",
  "Roads",
  "Public safety",
  "Health care",
];

const voterId: ScriptContent = {
  title: "Voter ID",
  body: `${GREETING}\n\nWe're asking neighbors in {city} what matters to them this election. Do you have a minute?`,
  questions: [
    acting(ask("vote", "Can we count on your vote?", "Yes", "Not sure", "No"), {
      Yes: { support: 5 },
      "Not sure": { support: 3 },
      No: { support: 1 },
    }),
    after(
      "vote",
      ["Yes"],
      anyOf(
        acting(
          ask(
            "help",
            "Wonderful! Would you like to help?",
            "Volunteer",
            "Yard sign",
            "Donate",
          ),
          {
            Volunteer: { followUp: QUALITY_REASON_WORDS.wants_to_volunteer },
            "Yard sign": { tag: "Yard sign", followUp: "Yard sign" },
            Donate: { followUp: QUALITY_REASON_WORDS.wants_to_give },
          },
        ),
      ),
    ),
    after("vote", ["Not sure"], ask("decide", "What would help you decide?")),
    anyOf(ask("issues", "Which issues matter most to you?", ...ISSUES)),
  ],
  closing: "Thank you for your time, {firstName}. Have a good day!",
  voicemail: `${MESSAGE} I'm calling to hear what matters to you this election. Sorry I missed you. We'll try again soon.`,
  paidForBy: PAID_FOR_BY,
  talkingPoints: TALKING_POINTS,
  textMessage: THANKS,
};

const persuasion: ScriptContent = {
  title: "Persuasion",
  body: `${GREETING}\n\nI'm not calling for money. I'd like to hear what you want to see change in {city}. Do you have a few minutes?`,
  questions: [
    ask(
      "issue",
      "What is the biggest issue for you this year?",
      ...ISSUES,
      "Something else",
    ),
    ask("story", "How has that affected you, or someone close to you?"),
    acting(
      ask(
        "moved",
        "May I tell you why I volunteer? … Having heard that, could you see yourself voting with us?",
        "Yes",
        "Maybe",
        "No",
      ),
      {
        Yes: { support: 4, tag: "Persuaded" },
        Maybe: { support: 3 },
        No: { support: 2 },
      },
    ),
    after(
      "moved",
      ["Maybe", "No"],
      ask("concern", "That's fair. What is holding you back?"),
    ),
  ],
  closing:
    "Thank you for being so open, {firstName}. I'll pass on what you told me.",
  voicemail: `${MESSAGE} I'd like to hear what you want to see change in {city}. We'll try you again soon.`,
  paidForBy: PAID_FOR_BY,
  talkingPoints: TALKING_POINTS,
  textMessage: THANKS,
};

const turnout: ScriptContent = {
  title: "Turnout: make a plan",
  body: `${GREETING}\n\nA lot of your neighbors are voting in this election, and I'm calling to help you make your plan.`,
  questions: [
    acting(
      ask(
        "method",
        "How do you plan to vote?",
        "On election day",
        "Early, in person",
        "By mail",
        "Already voted",
        "Not voting",
      ),
      { "Already voted": { saysVoted: true } },
    ),
    after(
      "method",
      ["On election day", "Early, in person"],
      ask(
        "time",
        "What time of day will you go?",
        "Morning",
        "Midday",
        "After work",
      ),
    ),
    after(
      "method",
      ["On election day", "Early, in person"],
      acting(
        ask(
          "travel",
          "How will you get there?",
          "Drive",
          "Walk or transit",
          "Needs a ride",
        ),
        { "Needs a ride": { followUp: "Ride to the polls" } },
      ),
    ),
    after(
      "method",
      ["By mail"],
      acting(
        ask(
          "mail",
          "When will you send your ballot back?",
          "Today",
          "This week",
          "Has no ballot yet",
        ),
        { "Has no ballot yet": { followUp: "Missing ballot" } },
      ),
    ),
    after(
      "method",
      ["Not voting"],
      ask("barrier", "May I ask what is in the way?"),
    ),
  ],
  closing:
    "Thank you for being a voter, {firstName}. Could you remind three friends to make their plans too?",
  voicemail: `${MESSAGE} The election is almost here. Please take a minute today to plan when and how you'll vote. Thank you for being a voter.`,
  paidForBy: PAID_FOR_BY,
  talkingPoints: TALKING_POINTS,
  textMessage: THANKS,
};

const withSpanish = (script: ScriptContent): ScriptContent => ({
  ...script,
  translations: [
    { language: "es", lines: linesToKeep(script, STARTER_SPANISH) },
  ],
});

/** A starter script with nothing that only suits the phone. */
export const atTheDoor = (script: ScriptContent): ScriptContent =>
  withSpanish({
    ...script,
    title: `${script.title} at the door`,
    body: `${GREETING}\n\nI'm out talking with neighbors about this election. Do you have a minute?`,
    voicemail: "",
    talkingPoints: TALKING_POINTS.slice(1),
  });

export const STARTER_SCRIPTS: [StarterScript, ...StarterScript[]] = [
  {
    id: "voter-id",
    purpose: "Find out who is with you and what they care about.",
    content: withSpanish(voterId),
  },
  {
    id: "persuasion",
    purpose: "Listen to undecided voters, then share a story.",
    content: withSpanish(persuasion),
  },
  {
    id: "turnout",
    purpose: "Walk supporters through when and how they will vote.",
    content: withSpanish(turnout),
  },
];
