import { remember } from "@field/rules/platform/remember";

import { standardWord } from "./street-words";

const COUNTY_ROAD = /\b(?:(?:COUNTY|CO|CNTY) (?:RD|HWY|RTE)|C R|CR) ?(?=\d)/;
const HIGHWAY =
  /\b(?:(?:US|U S|STATE|ST) (?:HWY|RTE|RD)|HWY|RTE|US|U S|SR|SH) ?(?=\d)/;
/** "FL-87": a state's own prefix. NE is left out, being a direction. */
const STATE_ROUTE =
  /^(?!N[EW]|S[EW]|CR|FM|RM|IH)[A-Z]{2}(?: HWY)? (?=\d+[A-Z]?(?: [NSEW])?$)/;

/** One spelling for a street's name: "North Fifth Avenue" and "N. 5th Ave" are both "N 5 AVE". */
export const normalizeStreet = remember((name: string): string => {
  return name
    .normalize("NFD")
    .toUpperCase()
    .replace(/[\p{M}'’]/gu, "")
    .replace(/\b([NS])\.([EW])\b/g, "$1$2")
    .split(/[^\p{L}\d/]+/u)
    .filter(Boolean)
    .map(standardWord)
    .join(" ")
    .replace(COUNTY_ROAD, "CR ")
    .replace(HIGHWAY, "HWY ")
    .replace(STATE_ROUTE, "HWY ");
});
