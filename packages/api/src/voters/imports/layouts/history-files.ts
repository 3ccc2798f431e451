import { names } from "./layout";
import type { Layout } from "./layout";

/** Second files, with a row for each vote. */
export const HISTORY_FILES: Layout[] = [
  {
    id: "nc-history",
    name: "North Carolina vote history",
    signature: "ncid + election_lbl",
    fields: {
      countyId: "voter_reg_num",
      electionDate: "election_lbl",
      electionType: "election_desc",
    },
    dateOrder: "month_first",
  },
  {
    id: "fl-history",
    name: "Florida vote history",
    signature: "Voter ID + History Code",
    headerless: [
      {
        names: names(
          "County Code, Voter ID, Election Date, Election Type, History Code",
        ),
        tell: [4, /^(PPP|PRI|RUN|GEN|OTH)$/i],
      },
    ],
    fields: { stateId: "Voter ID", voteMethod: "History Code" },
    notVoted: ["N", "B", "P"],
    dateOrder: "month_first",
  },
  {
    id: "mi-history",
    name: "Michigan vote history",
    signature: "VOTER_IDENTIFICATION_NUMBER + ELECTION_DATE",
    fields: { stateId: "VOTER_IDENTIFICATION_NUMBER" },
    dateOrder: "month_first",
  },
  {
    id: "wa-history",
    name: "Washington vote history",
    signature: "VoterHistoryID + StateVoterID",
    headerless: [
      {
        names: names(
          "VoterHistoryID, CountyCode, CountyCode_Voting, StateVoterID, ElectionDate",
        ),
        tell: [4, /^WA\d+$/i],
      },
    ],
    fields: {},
    dateOrder: "month_first",
  },
  {
    id: "co-history",
    name: "Colorado vote history",
    signature: "VOTER_ID + ELECTION_DESCRIPTION",
    fields: { stateId: "VOTER_ID" },
    dateOrder: "month_first",
  },
  {
    id: "ga-history",
    name: "Georgia vote history",
    signature: "Voter Registration Number + Ballot Style",
    fields: {},
    idDigits: 8,
    dateOrder: "month_first",
  },
];
