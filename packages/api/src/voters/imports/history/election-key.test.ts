import { expect, it } from "vitest";

import { electionKey } from "./election-key";

it.each([
  ["GENERAL-11/05/2024", "2024-11 general"],
  ["General24", "2024-11 general"],
  ["20241105 GE(P)", "2024-11 general"],
  ["24 GENERAL ELECTION", "2024-11 general"],
  ["2024-11-05T00:00:00", "2024-11 general"],
  ["11/5/2024 12:00:00 AM ; GEN", "2024-11 general"],
  ["5 Nov 2024", "2024-11 general"],
  ["110524-G", "2024-11 general"],
  ["112016-G", "2016-11 general"],
  ["Primary_2020_03_03", "2020-03-03 primary"],
  ["04/23/2024 2024 GENERAL PRIMARY", "2024-04-23 primary"],
  ["12/06/2022 ; GENERAL ELECTION RUNOFF", "2022-12-06 runoff"],
  ["vb.vf_pp2012", "2012 presidential primary"],
  ["2024-08-06", "2024-08-06 other"],
  ["voted by mail", null],
])("names %s as %s", (text, key) => {
  expect(electionKey(text, 2026)).toBe(key);
});
