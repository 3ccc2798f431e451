// Every outcome of a call or a knock. Free of zod, so that the app can use it without loading that.
import type { Channel } from "./enums";

/** What an outcome can do. Code and SQL ask for these, never for an outcome by name. */
export type OutcomeTrait =
  /** Counts the voter as contacted, on every screen. */
  | "contact"
  /** Counts as a conversation, which may be a quality one. */
  | "conversation"
  /** Ends the voter's calls in this phone bank. */
  | "finishes"
  /** The voter comes back by themselves, with one try fewer. */
  | "usesTry"
  /** The voter comes back at a time that they chose. */
  | "callsBack"
  | "dropsNumberForVoter"
  | "dropsNumberForAll"
  /** Puts the number on the do-not-call list. */
  | "blocks"
  /** Takes the voter out of every queue and turf. */
  | "removesVoter"
  /** The door needs no further knock; if it also removes the voter, only once nobody is left there. */
  | "closesDoor"
  | "opensFollowUp"
  /** It can name the voter's language. If it does, they wait for a speaker and are not finished. */
  | "namesLanguage"
  /** A long run of these is reported to admins. */
  | "suspectInBulk";

interface OutcomeEntry {
  label: string;
  does: readonly OutcomeTrait[];
  /** Present if a call can end so. With an icon it is a tile, and with a hint it is under More; `place` orders both. */
  phone?: { place: number; vanName: string } & (
    { icon: string } | { hint: string }
  );
  /** Present if a knock can end so: its place among the choices, and its pin. */
  door?: { place: number; symbol: string; tone: string };
}

/** Of a voter's several results that finish them or close their door, the first here is shown. Of those that remove them, the last. */
export const OUTCOME_TABLE = {
  talked: {
    label: /* i18n */ "Talked",
    does: ["contact", "conversation", "finishes", "closesDoor"],
    phone: { place: 3, vanName: "Canvassed", icon: "message-circle" },
    door: { place: 2, symbol: "✓", tone: "good" },
  },
  no_answer: {
    label: /* i18n */ "No answer",
    does: ["usesTry"],
    phone: { place: 1, vanName: "Not Home", icon: "phone-missed" },
  },
  left_message: {
    label: /* i18n */ "Left message",
    does: ["usesTry"],
    phone: { place: 2, vanName: "Left Message", icon: "voicemail" },
  },
  busy: {
    label: /* i18n */ "Busy",
    does: ["usesTry"],
    phone: {
      place: 6,
      vanName: "Busy",
      hint: /* i18n */ "The line was busy. They will be tried again.",
    },
  },
  call_back: {
    label: /* i18n */ "Call back",
    does: ["contact", "callsBack"],
    phone: {
      place: 5,
      vanName: "Call Back",
      hint: /* i18n */ "Choose a time that suits them.",
    },
  },
  refused: {
    label: /* i18n */ "Refused",
    does: ["contact", "finishes", "closesDoor", "suspectInBulk"],
    phone: { place: 4, vanName: "Refused", icon: "slash" },
    door: { place: 3, symbol: "×", tone: "error" },
  },
  wrong_number: {
    label: /* i18n */ "Wrong number",
    does: ["finishes", "dropsNumberForVoter", "suspectInBulk"],
    phone: {
      place: 7,
      vanName: "Wrong Number",
      hint: /* i18n */ "This number is not offered for them again.",
    },
  },
  disconnected: {
    label: /* i18n */ "Disconnected",
    does: ["dropsNumberForAll", "suspectInBulk"],
    phone: {
      place: 8,
      vanName: "Disconnected",
      hint: /* i18n */ "This number is not offered for anyone again.",
    },
  },
  do_not_call: {
    label: /* i18n */ "Do not call",
    does: ["blocks", "suspectInBulk"],
    phone: {
      place: 9,
      vanName: "Do Not Call",
      hint: /* i18n */ "They asked us to stop. The number is blocked.",
    },
  },
  moved: {
    label: /* i18n */ "Moved",
    does: ["removesVoter", "closesDoor", "suspectInBulk"],
    phone: {
      place: 11,
      vanName: "Moved",
      hint: /* i18n */ "They leave every call list and turf.",
    },
    door: { place: 4, symbol: "»", tone: "muted" },
  },
  deceased: {
    label: /* i18n */ "Deceased",
    does: ["removesVoter", "suspectInBulk"],
    phone: {
      place: 12,
      vanName: "Deceased",
      hint: /* i18n */ "They leave every call list and turf.",
    },
  },
  other_language: {
    label: /* i18n */ "Other language",
    does: ["finishes", "opensFollowUp", "namesLanguage"],
    phone: {
      place: 10,
      vanName: "Other Language",
      hint: /* i18n */ "They wait for a caller who speaks it.",
    },
  },
  not_home: {
    label: /* i18n */ "Not home",
    does: [],
    door: { place: 1, symbol: "?", tone: "caution" },
  },
  inaccessible: {
    label: /* i18n */ "Inaccessible",
    does: ["closesDoor"],
    door: { place: 5, symbol: "!", tone: "muted" },
  },
} as const satisfies Record<string, OutcomeEntry>;

type Table = typeof OUTCOME_TABLE;
export type Outcome = keyof Table;

type OutcomeBy<Way extends Channel> = {
  [Each in Outcome]: Way extends keyof Table[Each] ? Each : never;
}[Outcome];
export type PhoneOutcome = OutcomeBy<"phone">;
export type DoorOutcome = OutcomeBy<"door">;

export type OutcomeThat<Trait extends OutcomeTrait> = {
  [Each in Outcome]: Trait extends Table[Each]["does"][number] ? Each : never;
}[Outcome];

type Some<Item> = [Item, ...Item[]];

export const OUTCOMES = Object.keys(OUTCOME_TABLE) as Some<Outcome>;

export function outcomesBy<Way extends Channel>(
  channel: Way,
): Some<OutcomeBy<Way>> {
  return OUTCOMES.filter(
    (outcome) => channel in OUTCOME_TABLE[outcome],
  ) as Some<OutcomeBy<Way>>;
}

export const PHONE_OUTCOMES = outcomesBy("phone");
export const DOOR_OUTCOMES = outcomesBy("door").sort(
  (a, b) => OUTCOME_TABLE[a].door.place - OUTCOME_TABLE[b].door.place,
);

/** What a caller chooses from, in the order shown. */
export const PHONE_CHOICES = PHONE_OUTCOMES.map((outcome) => ({
  outcome,
  ...OUTCOME_TABLE[outcome].phone,
})).sort((a, b) => a.place - b.place);

/** The same on every screen and in every export. */
export const OUTCOME_WORDS = Object.fromEntries(
  OUTCOMES.map((outcome) => [outcome, OUTCOME_TABLE[outcome].label]),
) as Record<Outcome, string>;

/** An undo, or a form with no outcome yet, has no trait. */
export function hasTrait(
  outcome: Outcome | null | undefined,
  trait: OutcomeTrait,
): boolean {
  if (!outcome) return false;
  const { does }: OutcomeEntry = OUTCOME_TABLE[outcome];
  return does.includes(trait);
}

export function outcomesWith<Trait extends OutcomeTrait>(
  trait: Trait,
): Some<OutcomeThat<Trait>> {
  return OUTCOMES.filter((outcome) => hasTrait(outcome, trait)) as Some<
    OutcomeThat<Trait>
  >;
}

/** An SQL condition: the outcome in `column` has the trait. Literals, so that partial indexes match. */
export function traitSql(trait: OutcomeTrait, column = "outcome"): string {
  return `${column} in ('${outcomesWith(trait).join("', '")}')`;
}
