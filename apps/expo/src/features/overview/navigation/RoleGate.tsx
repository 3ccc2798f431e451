// Stands before every signed-in screen, so that none has to check the role itself.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { ROLE_WORDS } from "@field/rules/team/roles";

import { EmptyState, Screen } from "~/components/ui";
import { useMember } from "~/lib/session";
import { mayOpen } from "./destinations";

interface RoleGateProps {
  route: { name: string };
  children: ReactElement;
}

function RoleGate({ route, children }: RoleGateProps): ReactElement {
  const { role, campaignName } = useMember();
  // The tabs are a navigator, with a gate of their own.
  const path = ["(tabs)", "index"].includes(route.name)
    ? "/"
    : `/${route.name}`;
  if (mayOpen(role, path)) return children;
  return (
    <Screen title="Not for your role" emphasis="role" width="narrow">
      <EmptyState
        icon="lock"
        title={`Your role is ${ROLE_WORDS[role]}`}
        message={`If you need this screen, ask an admin of ${campaignName}.`}
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}

/** For each navigator under `(member)`. */
export const GATED_BY_ROLE = {
  screenLayout: (props: RoleGateProps): ReactElement => <RoleGate {...props} />,
};
