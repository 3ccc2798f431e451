import { toastError } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { queryClient, trpc } from "~/lib/api";

export type InviteList = RouterOutputs["invites"]["list"];
export type ListedInvite = InviteList["invites"][number];
export type SharedInvite = RouterOutputs["invites"]["create"];
export type RosterMember = RouterOutputs["members"]["list"]["members"][number];

/** The roster, the shifts and the invites' figures move together. */
export function refreshTeam(): void {
  void queryClient.invalidateQueries(trpc.invites.pathFilter());
  void queryClient.invalidateQueries(trpc.members.pathFilter());
  void queryClient.invalidateQueries(trpc.shifts.pathFilter());
}

/** Options for any mutation of the team. */
export const TEAM_CHANGE = {
  onSettled: refreshTeam,
  onError: toastError,
};

/** A shift's link outlasts its typed code. */
export function canBeTyped({ codeExpiresAt }: SharedInvite): boolean {
  return !codeExpiresAt || Date.parse(codeExpiresAt) > Date.now();
}
