import { areasOf } from "./town-areas";
import { onEarth, outOfTown, sideBetween, townBlocks } from "./town-grid";
import type { Block, LngLat } from "./town-grid";

export interface TownStreet {
  name: string;
  major: boolean;
  line: LngLat[];
  /** The block's hundred. Odd numbers are on the left of the line. */
  hundred: number;
  /** The grid point of a house, a share of the way along one side. */
  lotAt: (along: number, side: "left" | "right") => LngLat;
  left?: Block;
  right?: Block;
}

export interface TownLot {
  address: string;
  lng: number;
  lat: number;
  precinct: string;
  district: string;
  /** 0 in the town square, about 1 at its edge. */
  outOfTown: number;
  /** -1 in the far west to 1 in the far east. */
  eastward: number;
}

const EAST_WEST =
  "Acorn Bramble Clover Dandelion Elder Fern Ginger Hazel Iris Juniper Kestrel Market Nettle Orchard Poplar Quince Rowan Sorrel Thistle Umber Violet Willow Yarrow".split(
    " ",
  );
const NORTH_SOUTH =
  "Anvil Beacon Cooper Dovecote Ember Foundry Granary Harvest Inkwell Jubilee Kiln Lantern Miller Founders Nutmeg Oxbow Pioneer Quarry Railway Saddler Tinker Union Vesper Wagon Windmill Yeoman Zephyr".split(
    " ",
  );

const SETBACK = 0.13;
const LOTS_PER_SIDE = 3;

/** Every side of every block, once. */
export function townStreets(): TownStreet[] {
  const blocks = new Map(
    townBlocks().map((block) => [`${block.column},${block.row}`, block]),
  );
  const blockAt = (x: number, y: number): Block | undefined =>
    blocks.get(`${x},${y}`);
  const streets: TownStreet[] = [];
  EAST_WEST.forEach((street, y) =>
    NORTH_SOUTH.forEach((avenue, x) => {
      streets.push(
        {
          name: `${street} St`,
          major: y % 7 === 4,
          line: sideBetween([x, y], [x + 1, y]),
          hundred: (x + 1) * 100,
          lotAt: (along, side) => [
            x + along,
            y + (side === "left" ? SETBACK : -SETBACK),
          ],
          left: blockAt(x, y),
          right: blockAt(x, y - 1),
        },
        {
          name: `${avenue} Ave`,
          major: x % 7 === 6,
          line: sideBetween([x, y], [x, y + 1]),
          hundred: (y + 1) * 100,
          lotAt: (along, side) => [
            x + (side === "left" ? -SETBACK : SETBACK),
            y + along,
          ],
          left: blockAt(x - 1, y),
          right: blockAt(x, y),
        },
      );
    }),
  );
  return streets.filter(({ left, right }) => left ?? right);
}

/** Every place where a house or an apartment building may stand. */
export function townLots(): TownLot[] {
  return townStreets().flatMap((street) =>
    (["left", "right"] as const).flatMap((side) => {
      const block = street[side];
      if (!block) return [];
      return Array.from({ length: LOTS_PER_SIDE }, (_, at): TownLot => {
        const along = (at + 1) / (LOTS_PER_SIDE + 1);
        const number =
          street.hundred +
          2 * Math.round(along * 49) +
          (side === "left" ? 1 : 0);
        const [x, y] = street.lotAt(along, side);
        const [lng, lat] = onEarth(x, y);
        const eastward = (2 * x) / (NORTH_SOUTH.length - 1) - 1;
        return {
          address: `${number} ${street.name}`,
          lng,
          lat,
          ...areasOf(block),
          outOfTown: outOfTown(block),
          eastward,
        };
      });
    }),
  );
}
