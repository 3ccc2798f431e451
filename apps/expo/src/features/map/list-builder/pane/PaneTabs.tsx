import type { ReactElement } from "react";

import type { VoterSummary } from "@field/validators/map/search";

import { Column, PillSwitch } from "~/components/ui";
import { VoterList } from "~/features/voters/records";
import { useFilters } from "../builder-store";
import type { BuilderAreas, NamedArea } from "../use-areas";
import type { Shading } from "../use-shading";
import { AreaChecklist } from "./AreaChecklist";
import { Charts } from "./Charts";

const TABS = [
  { value: "charts", label: "Breakdown" },
  { value: "voters", label: "Voters" },
  { value: "areas", label: "Areas" },
] as const;
export type PaneTab = (typeof TABS)[number]["value"];

interface PaneTabsProps {
  tab: PaneTab;
  onTab: (tab: PaneTab) => void;
  summary: VoterSummary | undefined;
  areas: BuilderAreas;
  shading: Shading | undefined;
  onShowArea: (area: NamedArea) => void;
}

export function PaneTabs({
  tab,
  onTab,
  summary,
  ...checklist
}: PaneTabsProps): ReactElement {
  const filters = useFilters();
  return (
    <Column fill gap="sm">
      <PillSwitch label="Show" options={TABS} value={tab} onChange={onTab} />
      {tab === "charts" && summary && <Charts summary={summary} />}
      {tab === "voters" && <VoterList search={{ filters }} />}
      {tab === "areas" && <AreaChecklist {...checklist} />}
    </Column>
  );
}
