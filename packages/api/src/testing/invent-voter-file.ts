import { pointBeside } from "@field/geo/streets/point-beside";
import type { FileEdge } from "@field/geo/streets/read-street-file";
import { seededRandom } from "@field/rules/platform/seeded-random";

import {
  fictionalPhones,
  inventFirstName,
  inventLastName,
} from "../sample/invented-people";

export interface VoterFileOptions {
  rows: number;
  seed?: number;
  coordinates?: boolean;
  /** Every this many rows, one has no address and no coordinates, and so is rejected. */
  rejectEvery?: number;
}

const HEADER =
  "externalId,firstName,lastName,dob,gender,party,address,unit,state,zip,phone,voteHistoryCount,supportScore,lat,lng";
const PARTIES = ["DEM", "DEM", "REP", "REP", "REP", "NPA", "NPA", "LPF"];
const ROWS_PER_PIECE = 1_000;

/** A CSV of invented voters on the real streets of a Census ADDRFEAT zip, in pieces of whole lines. */
export function* inventVoterFile(
  edges: FileEdge[],
  { rows, seed = 1, coordinates, rejectEvery = Infinity }: VoterFileOptions,
): Generator<string> {
  const random = seededRandom(seed);
  // There are too few fictional numbers to go round, so a large file reuses them.
  const phones = [...fictionalPhones(random)].map((phone) => phone.slice(2));
  const sides = edges.flatMap(({ name, line, left, right }) =>
    [left, right].flatMap((range) =>
      range &&
      /^\d+,\d+,\d{5}$/.test(`${range.from},${range.to},${range.zip}`) &&
      !name.includes(",")
        ? {
            name,
            line,
            onLeft: range === left,
            from: Number(range.from),
            to: Number(range.to),
            zip: range.zip,
          }
        : [],
    ),
  );

  function inventHome() {
    const { name, line, onLeft, from, to, zip } = random.pick(sides);
    const along = random.next();
    const { lat, lng } = pointBeside(line, along, onLeft);
    return {
      lastName: inventLastName(random),
      address: `${from + 2 * Math.trunc(((to - from) * along) / 2)} ${name}`,
      unit: random.chance(0.1) ? `Apt ${random.between(1, 12)}` : "",
      zip,
      point: coordinates ? `${lat.toFixed(6)},${lng.toFixed(6)}` : ",",
    };
  }

  let piece = [coordinates ? HEADER : HEADER.replace(",lat,lng", "")];
  let home = inventHome();
  for (let row = 1; row <= rows; row++) {
    if (random.chance(0.5)) home = inventHome();
    const isPlaceable = row % rejectEvery !== 0;
    const gender = random.pick(["Female", "Male"]);
    const cells = [
      `INV${String(row).padStart(8, "0")}`,
      inventFirstName(random, gender),
      home.lastName,
      `${random.between(1, 12)}/${random.between(1, 28)}/${random.between(1935, 2006)}`,
      gender[0],
      random.pick(PARTIES),
      isPlaceable ? home.address : "",
      home.unit,
      "FL",
      isPlaceable ? home.zip : "",
      random.chance(0.7) ? random.pick(phones) : "",
      random.between(0, 4),
      random.between(0, 100),
      ...(coordinates ? [isPlaceable ? home.point : ","] : []),
    ];
    if (piece.push(cells.join(",")) < ROWS_PER_PIECE && row < rows) continue;
    yield `${piece.join("\n")}\n`;
    piece = [];
  }
}
