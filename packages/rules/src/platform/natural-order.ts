/** Sorts names as people expect: case and accents aside, and precinct 9 before precinct 10. */
export const naturalOrder = new Intl.Collator("en-US", {
  numeric: true,
  sensitivity: "base",
});
