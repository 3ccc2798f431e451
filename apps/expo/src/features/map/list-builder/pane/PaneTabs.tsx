import type { ReactElement } from "react";

import type { VoterSummary } from "@field/validators/map/search";

import type { Option } from "~/components/ui";
import { Column, PillSwitch } from "~/components/ui";
import { VoterList } from "~/features/voters/records";
import type { PaneTab } from "../builder-store";
import { changeView, useBuilder, useFilters } from "../builder-store";
import { PlanTab } from "../plan/PlanTab";
import type { TableQuery } from "../plan/use-area-table";
import { AreasTab } from "../table/AreasTab";
import type { BuilderAreas, NamedArea } from "../use-areas";
import { Charts } from "./Charts";

const TABS: Option<PaneTab>[] = [
  { value: "plan", label: "Plan" },
  { value: "areas", label: "Areas" },
  { value: "voters", label: "Voters" },
  { value: "charts", label: "Charts" },
];

interface PaneTabsProps {
  summary: VoterSummary | undefined;
  areas: BuilderAreas;
  table: TableQuery;
  onShowArea: (area: NamedArea) => void;
}

export function PaneTabs({
  summary,
  onShowArea,
  ...plan
}: PaneTabsProps): ReactElement {
  const filters = useFilters();
  const tab = useBuilder((state) => state.tab);
  return (
    <Column fill gap="sm">
      <PillSwitch
        label="Show"
        options={TABS}
        value={tab}
        onChange={(next) => changeView({ tab: next })}
      />
      {tab === "plan" && <PlanTab {...plan} />}
      {tab === "areas" && <AreasTab {...plan} onShowArea={onShowArea} />}
      {tab === "voters" && <VoterList search={{ filters }} />}
      {tab === "charts" && summary && <Charts summary={summary} />}
    </Column>
  );
}
