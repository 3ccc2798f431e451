import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import zlib from "node:zlib";

const COMPRESSIBLE = /\.(m?js|css|html|json|webmanifest|svg|ttf)$/;
const encoders = {
  br: promisify(zlib.brotliCompress),
  gz: promisify(zlib.gzip),
};

/** Writes `.br` and `.gz` twins, so that the server never compresses on a request. */
export async function precompress(files) {
  const jobs = files
    .filter((file) => COMPRESSIBLE.test(file))
    .flatMap((file) =>
      Object.entries(encoders).map(async ([extension, encode]) => {
        const packed = await encode(await readFile(file), { level: 9 });
        await writeFile(`${file}.${extension}`, packed);
      }),
    );
  await Promise.all(jobs);
}
