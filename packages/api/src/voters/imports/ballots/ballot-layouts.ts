import { names } from "../layouts/layout";
import type { Layout } from "../layouts/layout";

const FLORIDA_DISTRICTS =
  "Precinct, Precinct Split, Congressional District, Senate District, House District, County Commission District, School Board District, Other District, Party";

/** Only the ballot files that have no header, or codes of their own. Others are read by their headers' words. */
export const BALLOT_FILES: Layout[] = [
  {
    id: "fl-vote-by-mail",
    name: "Florida vote-by-mail",
    signature: "Record Type + Election Number + Ballot Status",
    headerless: [
      {
        names:
          names(`Record Type, County Code, Voter ID, Election Number, Election Date, Election Name, Record Date,
          Ballot Status, Date Requested, Date Sent, Date Returned, Date Canceled, Military, Overseas, Military Dependent,
          ${FLORIDA_DISTRICTS}, Voter Name, Mailing Address 1, Mailing Address 2, Mailing Address 3, Mailing City,
          Mailing State, Mailing ZIP, Mailing Country, Email, Fax`),
        tell: [1, /^AbStat$/i],
      },
    ],
    fields: { stateId: "Voter ID" },
    ballotCodes: {
      R: "requested",
      P: "sent",
      V: "accepted",
      N: "rejected",
      E: "rejected",
      C: "none",
    },
  },
  {
    id: "fl-early-voting",
    name: "Florida early voting",
    signature: "Record Type + Election Number + Date Voted",
    headerless: [
      {
        names:
          names(`Record Type, County Code, Election Number, Election Date, Election Name, Voter ID, Voter Name,
          ${FLORIDA_DISTRICTS}, Voting Site, Date Voted`),
        tell: [1, /^EVtrs$/i],
      },
    ],
    fields: { stateId: "Voter ID" },
  },
  {
    id: "ga-absentee",
    name: "Georgia absentee",
    signature:
      "Application Status + Ballot Status + Status Reason + Ballot Style",
    fields: { stateId: "Voter Registration # | Voter Registration Number" },
    ballotCodes: {
      I: "sent",
      A: "accepted",
      R: "rejected",
      C: "none",
      S: "none",
    },
    idDigits: 8,
  },
];
