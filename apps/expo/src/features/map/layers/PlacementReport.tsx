import type { ReactElement } from "react";
import { useState } from "react";

import { counted } from "@field/rules/platform/wording";
import type { LayerReport } from "@field/validators/map/layers";
import type { PlacementProblem } from "@field/validators/map/map-options";
import { PLACEMENT_PROBLEMS } from "@field/validators/map/map-options";

import { Banner, Card, ListRow, Sheet } from "~/components/ui";
import { VoterList } from "~/features/voters/records";
import { formatCount } from "~/lib/format";
import { space } from "~/styles";

const PROBLEMS = {
  unplaced: {
    icon: "help-circle",
    words: "unplaced",
    why: "Outside every shape, or known only by ZIP area",
  },
  disagreeing: {
    icon: "shuffle",
    words: "with a pin elsewhere",
    why: "Counted where the voter file says, though their position disagrees",
  },
} as const;
const MOST_VALUES = 12;

/** How the campaign's voters fell into a layer, with the ones that did not fall cleanly. */
export function PlacementReport({
  report,
}: {
  report: LayerReport;
}): ReactElement {
  const [shown, setShown] = useState<PlacementProblem>();
  const { layer, unmatchedValues } = report;
  const titleOf = (kind: PlacementProblem) =>
    `${counted(report[kind], "voter")} ${PROBLEMS[kind].words}`;
  const values = unmatchedValues
    .slice(0, MOST_VALUES)
    .map(({ value, voters }) => `${value} (${counted(voters, "voter")})`);
  if (unmatchedValues.length > MOST_VALUES)
    values.push(
      `and ${formatCount(unmatchedValues.length - MOST_VALUES)} more`,
    );
  const close = () => setShown(undefined);

  return (
    <>
      <Card style={{ paddingVertical: space.xs, gap: 0 }}>
        <ListRow
          icon="check-circle"
          title={`${counted(report.placed, "voter")} placed`}
          subtitle="New and moved voters are placed as they arrive"
        />
        {PLACEMENT_PROBLEMS.filter((kind) => report[kind] > 0).map((kind) => (
          <ListRow
            key={kind}
            icon={PROBLEMS[kind].icon}
            title={titleOf(kind)}
            subtitle={PROBLEMS[kind].why}
            onPress={() => setShown(kind)}
          />
        ))}
      </Card>
      {values.length > 0 && (
        <Banner
          tone="caution"
          title={`Some ${layer.linkedTo} values match no shape`}
          message={`Their voters are placed by position: ${values.join(", ")}.`}
        />
      )}
      {shown && (
        <Sheet title={titleOf(shown)} scroll={false} onClose={close}>
          <VoterList
            search={{ problem: { layerId: layer.id, kind: shown } }}
            onOpen={close}
          />
        </Sheet>
      )}
    </>
  );
}
