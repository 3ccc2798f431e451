import axios from "axios";

import type { Settings } from "@field/env";

import { refuse } from "../../platform/errors";

/** Los Angeles, the largest county, is well under this. */
export const MAX_STREET_FILE_BYTES = 150 * 2 ** 20;
const TIMEOUT_MS = 180_000;

/** Downloads a county's zipped address ranges from the Census Bureau. */
export async function fetchStreetFile(
  { CENSUS_URL, CENSUS_YEAR }: Settings,
  fips: string,
): Promise<Buffer> {
  const url = `${CENSUS_URL}/TIGER${CENSUS_YEAR}/ADDRFEAT/tl_${CENSUS_YEAR}_${fips}_addrfeat.zip`;
  try {
    const reply = await axios.get<Buffer>(url, {
      responseType: "arraybuffer",
      maxContentLength: MAX_STREET_FILE_BYTES,
      maxRedirects: 0,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return reply.data;
  } catch {
    throw refuse(
      "BAD_GATEWAY",
      `The Census Bureau did not send these streets. Try again, or download ${url} yourself and upload it.`,
    );
  }
}
