import { expect, test } from "vitest";

import { bitsetOf, countBits, ordinalsOf } from "./bitset";
import { SharedColumn } from "./shared-column";
import { ValueColumn } from "./value-column";

const SIZE = 70_400;
const everyone = Array.from({ length: SIZE }, (_, ordinal) => ordinal);

test("a column keeps its values as its dictionary outgrows one byte and then two", () => {
  const column = new ValueColumn(SIZE);
  const multiples = column.view("multiples", (value) => value % 1_000 === 0);
  column.setEach(
    everyone,
    everyone.map((ordinal) => ordinal * 2),
  );
  expect(everyone.map((ordinal) => column.get(ordinal) / 2)).toEqual(everyone);
  expect([...ordinalsOf(multiples)]).toEqual(
    everyone.filter((ordinal) => ordinal % 500 === 0),
  );
});

test("a shared column tells apart keys that differ only in their high bits, as it grows", () => {
  const column = new SharedColumn();
  column.grow(SIZE);
  column.setEach(
    everyone,
    everyone.map((ordinal) => Math.floor(ordinal / 2) * 2 ** 32 + 7),
  );
  const all = bitsetOf(everyone, SIZE);
  expect([
    countBits(all),
    column.countDistinct(all),
    column.countDistinct(all, [[7, 8]]),
  ]).toEqual([SIZE, SIZE / 2, SIZE / 2 - 1]);
});
