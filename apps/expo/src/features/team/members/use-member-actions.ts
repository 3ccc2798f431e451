import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { spacedCode } from "@field/rules/team/invite-code";
import { describeResults, totalResults } from "@field/rules/team/result-counts";
import { ROLE_WORDS } from "@field/rules/team/roles";
import type { Role } from "@field/validators/platform/enums";

import { confirm, toast } from "~/components/ui";
import { ACCOUNT_QUERY } from "~/lib/account";
import { api, queryClient, trpc } from "~/lib/api";
import type { InviteList, RosterMember } from "./team-data";
import { TEAM_CHANGE } from "./team-data";
import { ROLE_POWERS } from "./team-words";

interface MemberActions {
  changeRole: (role: Role) => Promise<void>;
  remove: () => Promise<void>;
  openVoid: () => void;
  isRemoving: boolean;
}

// The member may be the admin who is asking.
const refreshOwnAccount = () =>
  void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY.queryKey });

/** Role changes and removal, each behind a question. */
export function useMemberActions(
  member: RosterMember,
  { invites }: InviteList,
  onLeave: () => void,
): MemberActions {
  const { id, displayName } = member;
  const openInvite = invites.find(
    (each) => each.id === member.invite?.id && each.status === "open",
  );
  const codesLapse =
    member.role === "admin"
      ? " Unused admin, finance and return codes are revoked, since they have seen them."
      : "";
  const change = useMutation(
    trpc.members.changeRole.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: refreshOwnAccount,
    }),
  );
  const revoke = useMutation(
    trpc.invites.revoke.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: () => toast("Invite revoked"),
    }),
  );
  const removal = useMutation(
    trpc.members.remove.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: () => {
        onLeave();
        refreshOwnAccount();
        toast(`${displayName} was removed`);
        void offerToRevoke().then(offerToVoid);
      },
    }),
  );

  async function offerToRevoke(): Promise<void> {
    if (!openInvite) return;
    const agreed = await confirm({
      title: `Also revoke invite ${spacedCode(openInvite.code)}?`,
      message: `${displayName} could join again with it. Everyone else who used it stays on the team.`,
      confirmLabel: "Revoke",
      cancelLabel: "Keep it open",
      danger: true,
    });
    if (agreed) revoke.mutate({ id: openInvite.id });
  }

  async function offerToVoid(): Promise<void> {
    // An admin who removed themselves is refused, and has nothing to be offered.
    const counts = await api.voids.count.query({ id }).catch(() => null);
    if (!counts || totalResults(counts) === 0) return;
    const agreed = await confirm({
      title: `Also void what ${displayName} logged?`,
      message: `They logged ${describeResults(counts)}. If you do not trust that work, void all of it or the latest part.`,
      confirmLabel: "Review",
      cancelLabel: "Keep results",
    });
    if (agreed) openVoid();
  }

  function openVoid(): void {
    onLeave();
    router.push(`/voids/new?memberId=${id}`);
  }

  return {
    openVoid,
    isRemoving: removal.isPending,
    changeRole: async (role) => {
      if (role === member.role) return;
      const question = {
        title: `Change ${displayName} to ${ROLE_WORDS[role]}?`,
        message: ROLE_POWERS[role] + codesLapse,
        confirmLabel: "Change role",
      };
      if (await confirm(question)) change.mutate({ id, role });
    },
    remove: async () => {
      const message = `Their access ends at once and any calls they hold go back to the queue. What they logged stays, unless you void it next.${codesLapse}`;
      if (
        await confirm({
          title: `Remove ${displayName}?`,
          message,
          confirmLabel: "Remove",
          danger: true,
        })
      )
        removal.mutate({ id });
    },
  };
}
