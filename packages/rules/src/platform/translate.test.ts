import { expect, test } from "vitest";

import { closestLanguage } from "./app-languages";
import { fromServer, inLanguage, plural, t } from "./translate";

const words = () => [
  t("Hello, {firstName}", { firstName: "{$&} #1" }),
  ...[0, 1, 12_000].map((count) => plural(count, "# dial", "# dials")),
];

test("values and plurals are filled in, in either language", async () => {
  expect(await inLanguage("es", words)).toEqual([
    "Hola, {$&} #1",
    "0 llamadas",
    "1 llamada",
    "12,000 llamadas",
  ]);
  expect(words()).toEqual([
    "Hello, {$&} #1",
    "0 dials",
    "1 dial",
    "12,000 dials",
  ]);
});

test("readers who are answered at once each get their own language", async () => {
  const written = ["es", "en", "es"].map((language) =>
    inLanguage(language, () => t("Join")),
  );
  expect(await Promise.all(written)).toEqual(["Unirme", "Join", "Unirme"]);
});

test("the server's English is recognized with its values, and other text is left alone", async () => {
  const sent = [
    "You have calls to make: Today (2)",
    "Sign in to continue.",
    "Bring {snacks}",
    "constructor",
  ];
  expect(await inLanguage("es", () => sent.map(fromServer))).toEqual([
    "Tienes llamadas por hacer: Today (2)",
    "Inicia sesión para continuar.",
    "Bring {snacks}",
    "constructor",
  ]);
});

test.each([
  ["es-MX,es;q=0.9,en;q=0.8", "es"],
  ["en-US,es;q=0.5", "en"],
  ["fr-CA, ES;q=0.8", "es"],
  ["vi", "en"],
  [undefined, "en"],
])("a reader of %s gets %s", (wanted, language) => {
  expect(closestLanguage(wanted)).toBe(language);
});
