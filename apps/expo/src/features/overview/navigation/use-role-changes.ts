import { useEffect } from "react";

import { t } from "@field/rules/platform/translate";
import { ROLE_WORDS } from "@field/rules/team/roles";

import { cancelDialog, toast } from "~/components/ui";
import { useSession } from "~/lib/session";

/** Tells a member of their new role, and closes any question that the old one asked. */
export function useRoleChanges(): void {
  useEffect(
    () =>
      useSession.subscribe(({ member }, { member: before }) => {
        if (!member || member.memberId !== before?.memberId) return;
        if (member.role === before.role) return;
        cancelDialog();
        toast(
          t("Your role is now {role}.", { role: t(ROLE_WORDS[member.role]) }),
        );
      }),
    [],
  );
}
