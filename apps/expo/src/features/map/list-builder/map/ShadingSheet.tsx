import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import { METRICS } from "@field/rules/map/shading-metrics";
import type { Layer } from "@field/validators/map/layers";
import type { ShadingMetric } from "@field/validators/map/map-options";

import { Button, CheckRow, Section, Sheet } from "~/components/ui";
import { trpc } from "~/lib/api";
import { PastResultsSheet } from "../../results";
import { changeView, useBuilder } from "../builder-store";
import { ResultFields } from "../plan/ResultFields";
import { PAST_METRICS, useShadingChoice } from "../use-shading";

const GROUPS: Record<string, readonly ShadingMetric[]> = {
  "The plan": ["gap", "progress", "goal", "supporters"],
  "Past results": PAST_METRICS,
  Voters: ["matching", "share", "voters", "support"],
  "Among matching voters": [
    "attempted",
    "contacted",
    "coverage",
    "quality",
    "ballots",
    "voted",
  ],
};

interface ShadingSheetProps {
  layer: Layer;
  onClose: () => void;
}

/** Chooses what to shade by and then, for a past result, which one. */
export function ShadingSheet({
  layer,
  onClose,
}: ShadingSheetProps): ReactElement {
  const isShaded = useBuilder((state) => state.metric !== null);
  const { metric, field, isOffered } = useShadingChoice(layer);
  const [detailed, setDetailed] = useState<ShadingMetric>();
  const [isAdding, setAdding] = useState(false);
  const numbers = (
    useQuery(trpc.fields.list.queryOptions()).data?.fields ?? []
  ).filter(({ kind }) => kind === "number");
  const choose = (next: ShadingMetric | null, key?: string) => {
    changeView({ metric: next, field: key });
    if (next && PAST_METRICS.includes(next)) setDetailed(next);
    else onClose();
  };
  const group = (label: string, rows: ReactElement[]) =>
    rows.length > 0 && (
      <Section key={label} label={label}>
        <View role="radiogroup" aria-label={label}>
          {rows}
        </View>
      </Section>
    );

  if (isAdding)
    return <PastResultsSheet layer={layer} onClose={() => setAdding(false)} />;
  if (detailed)
    return (
      <Sheet
        title={METRICS[detailed].title}
        onClose={onClose}
        footer={<Button label="Show on the map" onPress={onClose} />}
      >
        <ResultFields
          layer={layer}
          which="result"
          contestOnly={detailed === "turnout"}
        />
        {detailed === "swing" && <ResultFields layer={layer} which="earlier" />}
      </Sheet>
    );
  return (
    <Sheet title="Shade areas by" onClose={onClose}>
      {Object.entries(GROUPS).map(([label, metrics]) =>
        group(
          label,
          metrics
            .filter(isOffered)
            .map((each) => (
              <CheckRow
                key={each}
                role="radio"
                label={METRICS[each].title}
                hint={METRICS[each].hint}
                checked={isShaded && each === metric}
                onChange={() => choose(each)}
              />
            )),
        ),
      )}
      {group(
        "The mean of a column",
        numbers.map(({ key, label }) => (
          <CheckRow
            key={key}
            role="radio"
            label={label}
            checked={key === field}
            onChange={() => choose("field", key)}
          />
        )),
      )}
      <CheckRow
        role="radio"
        label="No shading"
        checked={!isShaded}
        onChange={() => choose(null)}
      />
      {!isOffered("pastShare") && layer.kind !== "zip" && (
        <Button
          label="Add past results"
          icon="upload"
          variant="secondary"
          compact
          onPress={() => setAdding(true)}
        />
      )}
    </Sheet>
  );
}
