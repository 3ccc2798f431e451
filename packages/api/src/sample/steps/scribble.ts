import { encode } from "fast-png";

import type { SeededRandom } from "@field/rules/platform/seeded-random";
import { PNG_DATA_URL } from "@field/validators/petitions/petition-options";

const WIDTH = 400;
const HEIGHT = 180;
const STEPS = 4_000;

/** A looping line that stands for an invented person's signature, as a PNG data URL. */
export function scribble(random: SeededRandom): string {
  const data = new Uint8Array(WIDTH * HEIGHT).fill(255);
  const loops = random.between(6, 11);
  const sway = random.between(7, 16);
  for (let step = 0; step < STEPS; step++) {
    const along = step / STEPS;
    const turn = along * loops * 2 * Math.PI;
    const reach = (1 - 0.6 * along) * (34 + 20 * Math.sin(along * sway));
    const x = Math.round(50 + 290 * along + 16 * Math.cos(turn));
    const y = Math.round(100 - 20 * along + reach * Math.sin(turn));
    for (const row of [y, y + 1])
      data.fill(0, row * WIDTH + x, row * WIDTH + x + 2);
  }
  const png = encode({ width: WIDTH, height: HEIGHT, channels: 1, data });
  return PNG_DATA_URL + Buffer.from(png).toString("base64");
}
