const TITLES =
  /^(?:(?:dra?|mrs?|ms|mx|miss|sra?|srta|prof|rev|fr|hon|sen|rep|gov|lic|ing|capt|sgt|lt|col|doña|pastor|rabbi|imam|mayor)(?:\.\s*|\s+))+(?=\S)/i;

export function withoutTitles(name: string): string {
  return name.replace(TITLES, "");
}

/** What to greet someone by: "Ana" for "Dr. Ana Ruiz", but "Dr. Ruiz" whole. */
export function givenName(name: string): string {
  const [first, second] = withoutTitles(name).split(/,? /);
  return second ? first! : name;
}
