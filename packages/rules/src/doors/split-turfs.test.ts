import fc from "fast-check";
import { expect, test } from "vitest";

import type { LngLat } from "../platform/bounds";
import { boundsContain } from "../platform/bounds";
import { countDoors, splitTurfs } from "./split-turfs";

const building = (x: number, y: number, doors = 1) => ({
  at: [-87 + x / 5000, 30 + y / 5000] as LngLat,
  households: Array<null>(doors).fill(null),
});

test("a town of houses splits into equal, compact turfs", () => {
  const town = Array.from({ length: 1600 }, (_, n) =>
    building(n % 40, Math.floor(n / 40)),
  );
  const parts = splitTurfs(town, 100);
  expect(parts.map(({ buildings }) => countDoors(buildings))).toEqual(
    Array(16).fill(100),
  );
  for (const {
    bounds: [west, south, east, north],
  } of parts)
    expect(Math.max(east - west, north - south)).toBeLessThan(12 / 5000);
});

test("every building lands whole in exactly one turf, inside its outline", () => {
  const spot = fc.integer({ min: 0, max: 30 });
  const buildings = fc.array(
    fc
      .tuple(spot, spot, fc.integer({ min: 1, max: 40 }))
      .map((each) => building(...each)),
    { maxLength: 80 },
  );
  fc.assert(
    fc.property(buildings, fc.integer({ min: 1, max: 60 }), (all, size) => {
      const parts = splitTurfs(all, size);
      const placed = parts.flatMap((part) => part.buildings);
      expect([placed.length, new Set(placed).size]).toEqual([
        all.length,
        all.length,
      ]);
      for (const part of parts) {
        expect(part.buildings).not.toEqual([]);
        for (const { at } of part.buildings)
          expect(boundsContain(part.bounds, ...at)).toBe(true);
      }
    }),
    { seed: 7 },
  );
});
