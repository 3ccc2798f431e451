import type { QualityReason } from "@field/validators/platform/enums";

/** Stated support is always shown in words, because tools disagree on whether 1 or 5 is best. */
export const SUPPORT_WORDS: Record<number, string> = {
  5: /* i18n */ "Strong support",
  4: /* i18n */ "Leans support",
  3: /* i18n */ "Undecided",
  2: /* i18n */ "Leans against",
  1: /* i18n */ "Strongly against",
};

/** In the order shown. */
export const SUPPORT_LEVELS = [5, 4, 3, 2, 1];

export const QUALITY_REASON_WORDS: Record<QualityReason, string> = {
  shared_story: /* i18n */ "Shared a story",
  moved_view: /* i18n */ "Moved their view",
  made_plan: /* i18n */ "Made a voting plan",
  wants_to_volunteer: /* i18n */ "Wants to volunteer",
  wants_to_give: /* i18n */ "Wants to give",
  has_question: /* i18n */ "Has a question",
};

const COUNTS = new Intl.NumberFormat("en-US");

/** "1,204". */
export function formatCount(count: number): string {
  return COUNTS.format(count);
}

/** "1 voter", "1,204 voters". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** The start of a text, never ending in half an emoji, which the database refuses. */
export function cutText(text: string, length: number): string {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$/, "");
}
