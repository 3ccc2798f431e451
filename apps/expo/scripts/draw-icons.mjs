// Draws the phone app's icons and splash mark from the web app's icon.
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { appRoot } from "./run-expo.mjs";

const icon = readFileSync(path.join(appRoot, "public/icon.svg"), "utf8");
const [ground, pin, tick] = icon.match(/<path[^>]+>/g);
// The system tints these by their alpha alone, so the tick is a hole.
const silhouette = `<mask id="m">${pin}${tick.replace(/stroke="#\w+"/, 'stroke="#000"')}</mask><g mask="url(#m)">${pin}</g>`;
// Android's launcher and splash screen may crop all but the middle 61%.
const CROP_MARGIN = 12;

const draw = (shapes, pixels, margin) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${-margin} ${-margin} ${96 + 2 * margin} ${96 + 2 * margin}">${shapes}</svg>`,
    ),
  );

const images = {
  // The App Store refuses an icon that has an alpha channel.
  icon: draw(ground + pin + tick, 1024, 0).removeAlpha(),
  mark: draw(pin + tick, 1024, CROP_MARGIN),
  "mark-white": draw(silhouette, 1024, CROP_MARGIN),
  notification: draw(silhouette, 96, -17),
};

mkdirSync(path.join(appRoot, "assets"), { recursive: true });
for (const [name, image] of Object.entries(images))
  await image
    .png({ compressionLevel: 9 })
    .toFile(path.join(appRoot, `assets/${name}.png`));
