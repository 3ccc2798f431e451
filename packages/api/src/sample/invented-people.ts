import type { SeededRandom } from "@field/rules/platform/seeded-random";

import { toE164 } from "../voters";

const WOMEN =
  "Ada Alma Ana Bea Carmen Clara Dalia Edith Elena Fay Grace Hana Imani Iris Jo Keisha Lena Lucia Mabel Mei Nadia Nora Opal Priya Rosa Ruth Sofia Tess Vera Wanda Yara Zoe".split(
    " ",
  );
const MEN =
  "Abel Amir Ben Carlos Cyrus Dev Eli Emmett Felix Gus Hugo Idris Jamal Jun Kofi Leo Luis Marcus Milo Nate Omar Otis Paolo Ravi Rex Sam Theo Tomas Victor Walt Yusuf Zeke".split(
    " ",
  );

// Surnames are built from words for make-believe, so that nobody takes these people for real.
const MAKE_BELIEVE =
  "Sample Mock Faux Demo Fable Figment Whimsy Fib Myth Yarn Riddle Sketch Proxy Draft".split(
    " ",
  );
const ENDINGS =
  "wood ridge field worth brook well stone dale gate mere shaw wick".split(" ");

export function inventFirstName(random: SeededRandom, gender?: string): string {
  if (gender === "Female") return random.pick(WOMEN);
  return random.pick(gender === "Male" ? MEN : [...WOMEN, ...MEN]);
}

export function inventLastName(random: SeededRandom): string {
  return random.pick(MAKE_BELIEVE) + random.pick(ENDINGS);
}

/** Distinct numbers from 555-0100 to 555-0199, which are kept for fiction. Each area code has only a hundred. */
export function* fictionalPhones(random: SeededRandom): Generator<string> {
  const unused: string[] = [];
  for (let area = 201; area < 500; area++) {
    if (!toE164(`${area}5550100`)) continue;
    for (let line = 100; line < 200; line++)
      unused.push(`+1${area}5550${line}`);
  }
  while (unused.length)
    yield unused.splice(random.between(0, unused.length - 1), 1)[0]!;
}
