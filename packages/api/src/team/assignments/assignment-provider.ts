import type { CampaignScope } from "@field/db";
import type { WorkKind } from "@field/validators/platform/enums";
import type { Assignment, OpenWork } from "@field/validators/team/assignments";

import type { Membership } from "../../platform/identify";
import type { Services } from "../../platform/services";

/** What phone banks, turfs and petitions each provide, so that Home, invites and the roster treat them alike. */
export interface AssignmentProvider {
  kind: WorkKind;
  /** What this member's Home shows. */
  assignedTo(
    scope: CampaignScope,
    member: Membership,
    services: Services,
  ): Promise<Assignment[]>;
  /** What an invite can carry. */
  open(scope: CampaignScope): Promise<Omit<OpenWork, "kind">[]>;
  /** Which of an invite's open assignments of this kind a newcomer gets. Left out: all of them. */
  pickForNewcomer?(scope: CampaignScope, ids: string[]): Promise<string[]>;
  /** Which of these open assignments have nothing left to do. Left out: none. */
  finished?(scope: CampaignScope, ids: string[]): Promise<string[]>;
  /** Frees whatever a member who is being removed holds. */
  release?(scope: CampaignScope, memberId: string): Promise<void>;
}

/** Filled in `register.ts`. */
export const assignmentProviders: AssignmentProvider[] = [];
