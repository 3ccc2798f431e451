const WISH_WORDS = {
  volunteer: /\bvolunteer/i,
  give: /\bwants to give\b|\bdonat/i,
};

export type Wish = keyof typeof WISH_WORDS;

/** Read from the title, so that a script's own "Volunteer" ends as the quality reason does. */
export function wantsTo(wish: Wish, { title }: { title: string }): boolean {
  return WISH_WORDS[wish].test(title);
}
