import axios from "axios";

import type { Settings } from "@field/env";

import { refuse } from "../../platform/errors";

/** Los Angeles, the largest county, is well under this. */
export const MAX_STREET_FILE_BYTES = 150 * 2 ** 20;
const TIMEOUT_MS = 180_000;
const CONNECTICUT_COUNTY = "090";
const LAST_YEAR_OF_CONNECTICUT_COUNTIES = 2021;

/** Downloads a county's zipped address ranges from the Census Bureau. */
export async function fetchStreetFile(
  { CENSUS_URL, CENSUS_YEAR }: Settings,
  fips: string,
): Promise<Buffer> {
  const year = fips.startsWith(CONNECTICUT_COUNTY)
    ? LAST_YEAR_OF_CONNECTICUT_COUNTIES
    : CENSUS_YEAR;
  const url = `${CENSUS_URL}/TIGER${year}/ADDRFEAT/tl_${year}_${fips}_addrfeat.zip`;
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
