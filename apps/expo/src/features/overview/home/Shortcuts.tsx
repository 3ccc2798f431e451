// The places that each role goes most.
import type { ReactElement } from "react";
import { router } from "expo-router";

import type { Role } from "@field/validators/platform/enums";

import { Card, ListRow, Section } from "~/components/ui";
import { useMember } from "~/lib/session";

const CALL_TIME = {
  icon: "clock",
  title: "Run call time",
  subtitle: "Work through a block of prospects",
  path: "/call-time",
} as const;
const ASSISTANT = {
  icon: "message-circle",
  title: "Ask the assistant",
  subtitle: "Questions about your work",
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
    <Section label="Shortcuts">
      <Card rows>
        {shortcuts.map(({ path, ...row }, place) => (
          <ListRow
            key={path}
            {...row}
            divider={place < shortcuts.length - 1}
            onPress={() => router.push(path)}
          />
        ))}
      </Card>
    </Section>
  );
}
