import { expect, test } from "vitest";

import { seededRandom } from "@field/rules/platform/seeded-random";

import { bitsetOf, countBits, ordinalsOf } from "./bitset";
import { SharedColumn } from "./shared-column";
import { TextColumn } from "./text-column";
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

test("columns rewritten two hundred times over keep every value, and do not grow", () => {
  const VOTERS = 320;
  const random = seededRandom(5);
  const [shared, text] = [new SharedColumn(), new TextColumn(VOTERS)];
  shared.grow(VOTERS);
  const odd = text.view("odd", (value) => Number(value) % 2 === 1);
  const truth = Array(VOTERS).fill(null);
  const all = bitsetOf(truth.keys(), VOTERS);

  for (let turn = 0; turn < 2_000; turn++) {
    const ordinals = Array.from({ length: 32 }, () =>
      random.between(0, VOTERS - 1),
    );
    const keys = ordinals.map(() =>
      random.chance(0.1) ? null : turn * 20 + random.between(0, 400),
    );
    ordinals.forEach((ordinal, at) => (truth[ordinal] = keys[at]));
    shared.setEach(ordinals, keys);
    text.setEach(
      ordinals,
      keys.map((key) => key?.toString() ?? null),
    );
    if (turn % 50 > 0) continue;

    const inUse = [...new Set(truth)]
      .filter((key) => key !== null)
      .sort((a, b) => a - b);
    expect(truth.map((_, ordinal) => shared.get(ordinal))).toEqual(truth);
    expect(shared.countDistinct(all, [inUse.slice(0, 3)])).toBe(
      inUse.length - 3,
    );
    expect([...ordinalsOf(odd)]).toEqual(
      [...truth.keys()].filter((at) => truth[at] % 2 === 1),
    );
    expect(
      [...text.inUse().keys()].sort((a, b) => text.rankOf(a) - text.rankOf(b)),
    ).toEqual(inUse.map(String));
  }
  expect(shared.room).toBeLessThan(VOTERS * 1.2);
  expect(text.values.length).toBeLessThan(VOTERS * 1.2);
});

test("the commonest values of a large dictionary are those that sorting finds", () => {
  const random = seededRandom(9);
  const column = new ValueColumn(SIZE);
  column.setEach(
    everyone,
    everyone.map(() => random.between(1, 5_000)),
  );
  column.clear(everyone.filter((ordinal) => column.get(ordinal) % 7 === 0));
  const counts = column.tallyCodes(bitsetOf(everyone, SIZE));
  const isEven = (value) => value % 2 === 0;
  const sorted = [...column.inUse()]
    .filter(([value]) => isEven(value))
    .sort((a, b) => b[1] - a[1]);
  expect(column.commonest(counts, 20, isEven)).toEqual({
    codes: sorted.slice(0, 20).map(([value]) => column.codeOf(value)),
    fitting: sorted.length,
  });
});

test("a shared column counts any voters' keys, as they change and after it is restored", () => {
  const random = seededRandom(3);
  const voters = everyone.slice(0, 3_200);
  const draw = () => (random.chance(0.2) ? null : random.between(1, 4_000));
  const truth = voters.map((ordinal) => (ordinal < 99 ? ordinal + 1 : draw()));
  let column = new SharedColumn();
  column.grow(voters.length);
  column.setEach(voters, truth);
  for (let turn = 0; turn < 150; turn++) {
    const share = random.pick([0.01, 0.5, 1]);
    const some = voters.filter(() => random.chance(share));
    expect(column.countDistinct(bitsetOf(some, voters.length))).toBe(
      new Set(some.flatMap((ordinal) => truth[ordinal] ?? [])).size,
    );
    const changed = voters.filter(() => random.chance(0.005));
    column.setEach(
      changed,
      changed.map((ordinal) => (truth[ordinal] = draw())),
    );
    if (turn % 7 > 0) continue;
    const saved = column.save();
    column = new SharedColumn();
    column.grow(voters.length);
    column.restore(saved);
  }
});

test.each([200, 3_000, SIZE])(
  "a column of %i values selects and tallies them",
  (limit) => {
    const column = new ValueColumn(SIZE);
    column.setEach(
      everyone,
      everyone.map((ordinal) => ordinal % limit),
    );
    const thirds = everyone.filter((ordinal) => (ordinal % limit) % 3 === 0);
    expect([...ordinalsOf(column.select((value) => value % 3 === 0))]).toEqual(
      thirds,
    );
    for (const voters of [thirds, everyone.slice(999)]) {
      const counts = Array(limit).fill(0);
      for (const ordinal of voters) counts[ordinal % limit]++;
      expect([...column.tally(bitsetOf(voters, SIZE)).values()]).toEqual(
        counts,
      );
    }
  },
);
