import { formatCount } from "@field/rules/platform/wording";
import type { QueueSettings } from "@field/validators/phone/banks";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

type NumberField = "restHours" | "maxTries" | "hourlyCap";

export interface BankSettings extends QueueSettings {
  name: string;
  scriptId: string;
  briefing: string;
}

/** A phone bank's settings while they are edited, with numbers as they were typed. */
export type BankDraft = Omit<BankSettings, NumberField> &
  Record<NumberField, string>;

export type DraftErrors = Partial<Record<keyof BankDraft, string>>;

export function toDraft({
  name,
  scriptId,
  briefing,
  order,
  orderBy,
  firstListId,
  followList,
  callingHours,
  restHours,
  maxTries,
  hourlyCap,
}: BankSettings): BankDraft {
  return {
    name,
    scriptId,
    briefing,
    order,
    orderBy,
    firstListId,
    followList,
    callingHours,
    restHours: String(restHours),
    maxTries: String(maxTries),
    hourlyCap: String(hourlyCap),
  };
}

/** The settings to send, or what is wrong with each field. */
export function readDraft(draft: BankDraft): {
  settings: BankSettings | null;
  errors: DraftErrors;
} {
  const errors: DraftErrors = {};
  const number = (
    field: NumberField,
    least: number,
    pattern: RegExp,
  ): number => {
    const [text, most] = [draft[field].trim(), PHONE_LIMITS[field]];
    if (!pattern.test(text) || Number(text) < least || Number(text) > most)
      errors[field] = `Enter ${least} to ${formatCount(most)}.`;
    return Number(text);
  };
  const settings = {
    ...draft,
    name: draft.name.trim(),
    restHours: number("restHours", 0, /^\d*\.?\d+$/),
    maxTries: number("maxTries", 1, /^\d+$/),
    hourlyCap: number("hourlyCap", 1, /^\d+$/),
  };
  if (!settings.name) errors.name = "Enter a name.";
  if (!draft.scriptId) errors.scriptId = "Choose a script.";
  if (draft.callingHours && draft.callingHours.from >= draft.callingHours.until)
    errors.callingHours = "Choose a later time.";
  return { settings: Object.keys(errors).length > 0 ? null : settings, errors };
}
