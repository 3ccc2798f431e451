import { townBoundaries } from "@field/geo/sample-town/town-areas";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { formatPhone } from "@field/rules/platform/format-phone";

import type { RawReply } from "../platform/context";
import { csvDownload, fileDownload } from "../platform/files/downloads";
import { townVoters } from "./town-voters";

const HEADER =
  "External ID,First Name,Last Name,DOB,Gender,Party,Address,Unit,City,State,ZIP,Precinct,District,Phone,Vote History Count,Support Score".split(
    ",",
  );

/** Like a state's file, it has no coordinates, so the town's streets place its voters. */
function voterFile(): RawReply {
  const rows = townVoters().map((voter) => [
    ...(
      [
        "externalId",
        "firstName",
        "lastName",
        "dob",
        "gender",
        "party",
        "address",
        "unit",
        "city",
        "state",
        "zip",
        "precinct",
        "district",
      ] as const
    ).map((field) => voter[field]),
    voter.phone && formatPhone(voter.phone),
    voter.voteHistoryCount,
    voter.supportScore,
  ]);
  return csvDownload("sampleton-voters", HEADER, [rows]);
}

/** The sample town's files, to practise importing with. */
export const PRACTICE_FILES = {
  voters: {
    label: "Voters",
    name: "sampleton-voters.csv",
    download: voterFile,
  },
  streets: {
    label: "Streets",
    name: "sampleton-streets.zip",
    download: (): RawReply =>
      fileDownload("sampleton-streets.zip", "application/zip", [
        townStreetFile(),
      ]),
  },
  precincts: {
    label: "Precinct boundaries",
    name: "sampleton-precincts.geojson",
    download: (): RawReply =>
      fileDownload("sampleton-precincts.geojson", "application/geo+json", [
        JSON.stringify(townBoundaries("precinct")),
      ]),
  },
};
