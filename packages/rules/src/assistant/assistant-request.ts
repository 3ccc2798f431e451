import type { ReportName } from "@field/validators/assistant/assistant-options";
import type { Channel } from "@field/validators/platform/enums";

export type AssistantRequest = ReportName | "script" | "message" | "change";

/** How each suggestion is put. Each is understood by `readRequest` like anything typed. */
export const SUGGESTIONS: Record<
  Exclude<AssistantRequest, "change">,
  string
> = {
  district: /* i18n */ "Profile the district",
  turf: /* i18n */ "Analyze a turf",
  performance: /* i18n */ "Show performance",
  feedback: /* i18n */ "Summarize field feedback",
  follow_ups: /* i18n */ "Count follow-ups",
  goal: /* i18n */ "Show the goal and ballots",
  fundraising: /* i18n */ "How is fundraising going?",
  script: /* i18n */ "Write a phone script",
  message: /* i18n */ "Draft a thank-you message",
};

export function turfQuestion(name: string): string {
  return /* i18n */ `Analyze turf ${name}`;
}

const anyOf = (words: string): string =>
  `(?:${words.trim().split(/\s+/).join("|")})`;
const mentions = (words: string): RegExp => new RegExp(`\\b${anyOf(words)}\\b`);

const POLITELY = `(?:${anyOf(`please pls hey hi ok okay now just also kindly can could would will you i i'd we let's want need like to go ahead and help me how do`)}\\W+)*`;
const CHANGE =
  anyOf(`remove drop clear cancel archive discard trash destroy reset change update(?!\\s(?:me|us|on)\\b) edit modify
  correct fix set add mark move merge assign unassign reassign dispatch send save close pause resume import invite promote
  demote revoke refund undo create make(?!\\s(?:it|that|this)\\b) get\\srid\\sof`);
const RECORD = anyOf(
  "lists? voters? turfs? donors? donations? members? volunteers? petitions? banks? records? data campaign",
);
const NEW_WRITING =
  /\b(?:create|make)(?: me| us)? an? (?:[\w-]+ ){0,3}(?:script|message|text|email|draft|summary|report|analysis)\b/g;

/** What a draft is to be about, such as "the voter purge", asks for nothing. */
const TOPIC =
  /\b((?:write|draft|compose)\b[^.,;!?]*?) (?:about|on|against)\b(?:(?!\b(?:and|then)\b)[^.,;!?])*/g;

const ASKS_FOR_CHANGE = [
  mentions("delete erase wipe purge rename overwrite"),
  new RegExp(`^${POLITELY}${CHANGE}\\b`),
  new RegExp(
    `(?:[.,;!?]|\\band|\\bthen) ${POLITELY}${CHANGE} (?:\\S+ ){0,3}${RECORD}\\b`,
  ),
  /\b(?:want|need|have|get|should be|must be) (?:\S+ ){0,5}(?:deleted|removed|erased|renamed)\b/,
];

/** The first that fits wins, so the narrower subjects come first. */
const SUBJECTS: [AssistantRequest | undefined, RegExp][] = [
  ["turf", /^analy[sz]e turf\b/],
  [
    "script",
    /\b(?:write|draft|compose|generate|need|want|give|suggest)\b.*\b(?:scripts?|talking points)\b|^(?:\S+ ){0,2}script\W*$/,
  ],
  [
    "message",
    /\b(?:write|compose|draft)\b.*\b(?:message|text|email|letter|post|reminder|invitation|thank)|^draft\b/,
  ],
  // No report has these, and one about something else would pass for an answer.
  [undefined, mentions("petitions? signatures?")],
  [
    "fundraising",
    mentions(
      "fundrais\\w* money raised? donors? donations? gifts? pledges? pledged contributions? dollars actblue",
    ),
  ],
  ["follow_ups", mentions("follow[-\\s]?ups?")],
  [
    "goal",
    mentions("goal pace ballots? voted votes supporters win winning track"),
  ],
  [
    "feedback",
    mentions(
      "feedback saying said hear hearing heard notes issues? concerns? care think feel",
    ),
  ],
  ["turf", mentions("turfs? canvass\\w*")],
  [
    "performance",
    mentions(
      "perform\\w* progress doing calls? called callers? dials? knock\\w* contact\\w* conversations? talked volunteers? team stats",
    ),
  ],
  [
    "district",
    mentions(
      "district voters? electorate demographics? party parties democrats? republicans? independents? ages? young old precincts? households? doors profile",
    ),
  ],
];

/** What a typed question asks for, by its words alone; undefined where nothing fits. */
export function readRequest(question: string): AssistantRequest | undefined {
  const text = question
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\s+/g, " ")
    .trim()
    .replace(NEW_WRITING, (asked) => asked.replace(/^\w+/, "write"));
  const order = text.replace(TOPIC, "$1 ");
  if (ASKS_FOR_CHANGE.some((pattern) => pattern.test(order))) return "change";
  return SUBJECTS.find(([, pattern]) => pattern.test(text))?.[0];
}

const ABOUT_DOORS = mentions("doors? knock\\w* canvass\\w*");
const ABOUT_CALLS = mentions("call\\w* dial\\w* phon\\w*");

/** Words that narrow no report. */
const PLAIN_WORDS =
  mentions(`a about all altogether am an analy[sz]e and any are as at bank be been brought by campaign can
  come could count current currently did do does done election far figures? for from get give go going got had has have hello hey
  hi how i identified in is it its know left let like list ll log logged m made make many me most much my need now numbers? of
  on open our out overall overview people phone please quality rate re reached reports? results? right s say see show so status still
  summari[sz]e summary tell thanks that the their there they things time to top total up update us ve want was we were what which
  who with work would yet you`);
const UNDERSTOOD = new RegExp(
  [
    ...SUBJECTS.filter(([name]) => name !== "script" && name !== "message").map(
      ([, { source }]) => source,
    ),
    PLAIN_WORDS.source,
    '[,;?!“”"]',
  ].join("|"),
  "i",
);

/** The runs of words in a question that no report knows, such as an unknown name. */
export function unreadWords(question: string): string[] {
  return question
    .split(UNDERSTOOD)
    .flatMap((run) => /[\p{L}\d$](?:.*[\p{L}\d])?/u.exec(run) ?? []);
}

export function isAboutSelf(question: string): boolean {
  return /\b(?:(?:have|did|am) i|i(?:['’]ve| have)? (?:made|logged|called|knocked)|do i have|my (?:own )?(?:call|door|knock|conversation|result|follow|perform|progress|stats|work|pledge)\w*)\b/i.test(
    question,
  );
}

/** The way of reaching voters that a question is about, if it names just one. */
export function channelAskedAbout(question: string): Channel | undefined {
  const text = question.toLowerCase();
  const isAboutDoors = ABOUT_DOORS.test(text);
  if (isAboutDoors === ABOUT_CALLS.test(text)) return undefined;
  return isAboutDoors ? "door" : "phone";
}
