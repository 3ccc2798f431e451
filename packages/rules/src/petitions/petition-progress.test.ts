import { expect, test } from "vitest";

import { petitionProgress } from "./petition-progress";

test.each([
  [0, 2, "0/2 (0%)"],
  [2, 2, "2/2 (100%)"],
  [3, 2, "3/2 (100%)"],
  [1999, 2000, "1,999/2,000 (99%)"],
])("%i valid of %i reads %s", (valid, threshold, words) => {
  expect(petitionProgress(valid, threshold)).toBe(words);
});
