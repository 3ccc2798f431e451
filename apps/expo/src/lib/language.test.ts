import { plural } from "@field/rules/platform/translate";

import { chooseLanguage } from "./language";

test("a phone, which has no plural rules of its own, counts in Spanish", async () => {
  await chooseLanguage("es");
  expect([1, 2].map((count) => plural(count, "# voter", "# voters"))).toEqual([
    "1 votante",
    "2 votantes",
  ]);
});
