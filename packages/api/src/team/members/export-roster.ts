import type { CampaignScope } from "@field/db";
import { formatPhone } from "@field/rules/platform/format-phone";
import { counted } from "@field/rules/platform/wording";
import { ROLE_WORDS } from "@field/rules/team/roles";
import {
  describeLanguages,
  emailOf,
  GROUP_RULES,
} from "@field/rules/team/roster-groups";
import type { RosterGroup } from "@field/validators/team/account-options";
import type { RosterMember } from "@field/validators/team/accounts";

import type { RawReply } from "../../platform/context";
import { csvDownload } from "../../platform/files/downloads";
import type { CsvCell } from "../../platform/files/downloads";
import { recordAction } from "../audit/record-action";
import { readRoster } from "./roster";

const COLUMNS: Record<string, (member: RosterMember) => CsvCell> = {
  Name: ({ displayName }) => displayName,
  Role: ({ role }) => ROLE_WORDS[role],
  Mobile: ({ mobile }) => mobile && formatPhone(mobile),
  Email: emailOf,
  Languages: describeLanguages,
  Joined: ({ joinedAt }) => joinedAt,
  "Last active": ({ lastActiveAt }) => lastActiveAt,
  Calls: ({ calls }) => calls,
  Doors: ({ doors }) => doors,
  "Shifts kept": ({ shiftsKept }) => shiftsKept,
  "Shifts missed": ({ shiftsMissed }) => shiftsMissed,
  "Shifts ahead": ({ shiftsAhead }) => shiftsAhead,
  "Came once": ({ cameOnce }) => (cameOnce ? "Yes" : "No"),
};

export async function exportRoster(
  scope: CampaignScope,
  actorId: string,
  group: RosterGroup,
): Promise<RawReply> {
  const members = (await readRoster(scope)).filter(GROUP_RULES[group].holds);
  await recordAction(
    scope,
    actorId,
    "export",
    `Exported ${counted(members.length, "member")} of the team`,
  );
  return csvDownload("Team", Object.keys(COLUMNS), [
    members.map((member) => Object.values(COLUMNS).map((cell) => cell(member))),
  ]);
}
