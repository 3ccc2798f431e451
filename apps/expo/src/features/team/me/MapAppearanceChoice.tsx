import type { ReactElement } from "react";

import type { MapAppearance } from "@field/validators/platform/enums";

import { PillSwitch, Section, Text } from "~/components/ui";
import { api } from "~/lib/api";
import { useMember } from "~/lib/session";
import { useProfileChange } from "./use-profile-change";

const OPTIONS = [
  { value: "day", label: "Day" },
  { value: "night", label: "Night" },
  { value: "auto", label: "Auto" },
] as const;

export function MapAppearanceChoice(): ReactElement {
  const saved = useMember().mapAppearance;
  const change = useProfileChange((mapAppearance: MapAppearance) =>
    api.me.update.mutate({ mapAppearance }),
  );
  return (
    <Section label="Map appearance">
      <PillSwitch
        label="Map appearance"
        options={OPTIONS}
        value={change.isPending ? change.variables : saved}
        onChange={change.mutate}
      />
      <Text variant="small" tone="muted">
        Applies to every map. Auto follows your device.
      </Text>
    </Section>
  );
}
