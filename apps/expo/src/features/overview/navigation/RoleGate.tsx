// Stands before every signed-in screen, so that none has to check the role itself.
import { Fragment } from "react";
import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";
import { ROLE_WORDS } from "@field/rules/team/roles";

import { EmptyState, Screen } from "~/components/ui";
import { useLanguage } from "~/lib/language";
import { useMember } from "~/lib/session";
import { mayOpen } from "./destinations";

interface RoleGateProps {
  route: { name: string };
  children: ReactElement;
}

function RoleGate({ route, children }: RoleGateProps): ReactElement {
  const { role, campaignName } = useMember();
  const language = useLanguage();
  // The tabs are a navigator, with a gate of their own.
  const path = ["(tabs)", "index"].includes(route.name)
    ? "/"
    : `/${route.name}`;
  // Screens are made afresh in a new language. The tabs stay, so that the open one does.
  const key = route.name === "(tabs)" ? null : language;
  if (mayOpen(role, path)) return <Fragment key={key}>{children}</Fragment>;
  return (
    <Screen title={t("Not for your role")} emphasis="role" width="narrow">
      <EmptyState
        icon="lock"
        title={t("Your role is {role}", { role: t(ROLE_WORDS[role]) })}
        message={t("If you need this screen, ask an admin of {campaignName}.", {
          campaignName,
        })}
        action={{
          label: t("Go to Home"),
          onPress: () => router.dismissTo("/"),
        }}
      />
    </Screen>
  );
}

/** For each navigator under `(member)`. */
export const GATED_BY_ROLE = {
  screenLayout: (props: RoleGateProps): ReactElement => <RoleGate {...props} />,
};
