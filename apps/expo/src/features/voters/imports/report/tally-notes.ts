import { counted } from "@field/rules/platform/wording";
import type { ImportTally } from "@field/validators/voters/import-fields";

const NOTES: [count: keyof ImportTally, what: string, note: string][] = [
  ["ballotsRequested", "ballot", "requested"],
  ["ballotsSent", "ballot", "sent"],
  ["ballotsAccepted", "voter", "voted"],
  ["ballotsRejected", "ballot", "in need of curing"],
  ["placedByZip", "voter", "placed only by ZIP area at import"],
  ["filteredOut", "row", "outside the area that you kept"],
  ["otherVoters", "row", "about people who are not in this campaign"],
  ["removed", "removed record", "left out"],
  ["deceased", "deceased voter", "left out"],
  ["protected", "protected record", "left out"],
  ["deleted", "voter", "that you had deleted left out"],
  ["madeInactive", "voter", "that you already had made inactive"],
  ["unusablePhone", "phone number", "left out as unusable"],
  ["unusableBirth", "birth date", "left out as unreadable"],
  ["unusableScore", "support score", "left out as off the scale"],
  [
    "unusableCoordinates",
    "voter",
    "with impossible coordinates placed by address",
  ],
];

/** A line for each thing that happened to some rows, other than being added, updated or rejected. */
export function tallyNotes(tally: ImportTally): string[] {
  return NOTES.filter(([count]) => tally[count] > 0).map(
    ([count, what, note]) => `${counted(tally[count], what)} ${note}`,
  );
}
