import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { MapAppearance } from "@field/validators/platform/enums";

import { PillSwitch, Section, Text } from "~/components/ui";
import { api } from "~/lib/api";
import { useMember } from "~/lib/session";
import { useProfileChange } from "./use-profile-change";

const options = () =>
  [
    { value: "day", label: t("Day") },
    { value: "night", label: t("Night") },
    { value: "auto", label: t("Auto") },
  ] as const;

export function MapAppearanceChoice(): ReactElement {
  const saved = useMember().mapAppearance;
  const change = useProfileChange((mapAppearance: MapAppearance) =>
    api.me.update.mutate({ mapAppearance }),
  );
  return (
    <Section label={t("Map appearance")}>
      <PillSwitch
        label={t("Map appearance")}
        options={options()}
        value={change.isPending ? change.variables : saved}
        onChange={change.mutate}
      />
      <Text variant="small" tone="muted">
        {t("Applies to every map. Auto follows your device.")}
      </Text>
    </Section>
  );
}
