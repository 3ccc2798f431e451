// The places that each role goes most.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";
import type { Role } from "@field/validators/platform/enums";

import { Card, ListRow, Section } from "~/components/ui";
import { useMember } from "~/lib/session";

const CALL_TIME = {
  icon: "clock",
  title: /* i18n */ "Run call time",
  subtitle: /* i18n */ "Work through a block of prospects",
  path: "/call-time",
} as const;
const ASSISTANT = {
  icon: "message-circle",
  title: /* i18n */ "Ask the assistant",
  subtitle: /* i18n */ "Questions about your work",
  path: "/assistant",
} as const;

const SHORTCUTS = {
  admin: [ASSISTANT],
  finance: [CALL_TIME, ASSISTANT],
  volunteer: [ASSISTANT],
} satisfies Record<Role, unknown>;

export function Shortcuts(): ReactElement {
  const shortcuts = SHORTCUTS[useMember().role];
  return (
    <Section label={t("Shortcuts")}>
      <Card rows>
        {shortcuts.map(({ path, icon, title, subtitle }, place) => (
          <ListRow
            key={path}
            icon={icon}
            title={t(title)}
            subtitle={t(subtitle)}
            divider={place < shortcuts.length - 1}
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
    </Section>
  );
}
