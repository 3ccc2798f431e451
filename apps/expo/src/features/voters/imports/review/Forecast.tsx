// What the import would do, judged on the file's first rows.
import type { ReactElement } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";

import {
  Card,
  QueryView,
  Row,
  Section,
  Stat,
  Text,
  Toggle,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import type { Review } from "./use-review";

interface ForecastProps {
  review: Review;
  onAddDeleted: (addDeleted: boolean) => void;
}

export function Forecast({
  review: { id, kind, mapping, choices },
  onAddDeleted,
}: ForecastProps): ReactElement {
  const query = useQuery(
    trpc.imports.forecast.queryOptions(
      { id, mapping, choices },
      { placeholderData: keepPreviousData },
    ),
  );
  return (
    <Section label="What this will do">
      <QueryView query={query}>
        {({ rows, isWholeFile, hasDeleted, tally }) => (
          <Card>
            <Row wrap>
              {kind !== "ballots" && (
                <Stat testID="forecast-new" label="New" value={tally.created} />
              )}
              <Stat
                testID="forecast-changed"
                label="Changed"
                value={tally.updated}
              />
              <Stat label="Unchanged" value={tally.unchanged} />
              {kind === "ballots" ? (
                <Stat label="Not your voters" value={tally.otherVoters} />
              ) : (
                <Stat
                  label="In conflict"
                  value={tally.conflicts}
                  tone={tally.conflicts > 0 ? "caution" : undefined}
                />
              )}
            </Row>
            <Text variant="small" tone="muted">
              {isWholeFile ? "Of the file’s" : "Judged on the first"}{" "}
              {counted(rows, "row")}.
              {tally.rejected > tally.conflicts &&
                ` ${counted(tally.rejected - tally.conflicts, "row")} would be rejected.`}
              {tally.conflicts > 0 &&
                " A row in conflict has another person’s id, and is set aside for you to review."}
              {tally.deleted > 0 &&
                ` ${counted(tally.deleted, "voter")} that you deleted will stay out.`}
            </Text>
            {hasDeleted && (
              <Toggle
                label="Add deleted voters again"
                value={choices.addDeleted ?? false}
                onChange={onAddDeleted}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
