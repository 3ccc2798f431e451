// A block's results so far, and its prospects, any of whom can be opened.
import type { ReactElement } from "react";

import {
  CALL_TIME_WORDS,
  describeCall,
} from "@field/rules/fundraising/donor-wording";
import type { CallBlockDetail } from "@field/validators/fundraising/call-time";
import { CALL_TIME_OUTCOMES } from "@field/validators/fundraising/donor-options";

import { BarChart, Card, Column, ListRow, Section } from "~/components/ui";
import { formatDate } from "~/lib/format";

interface BlockTotalsProps {
  block: CallBlockDetail;
  currentId?: string;
  onOpen: (id: string) => void;
}

export function BlockTotals({
  block: { totals, prospects },
  currentId,
  onOpen,
}: BlockTotalsProps): ReactElement {
  return (
    <>
      <Card aria-label="Totals">
        <BarChart
          label="Results"
          total={totals.called}
          bars={CALL_TIME_OUTCOMES.map((outcome) => ({
            key: outcome,
            label: CALL_TIME_WORDS[outcome],
            value: totals.outcomes[outcome],
          }))}
        />
      </Card>
      <Section label="Prospects">
        <Column gap="none">
          {prospects.map(({ id, name, outcome, pledge, callbackAt, isDue }) => (
            <ListRow
              key={id}
              divider
              icon={
                id === currentId
                  ? "arrow-right-circle"
                  : outcome && !isDue
                    ? "check-circle"
                    : "circle"
              }
              title={name}
              subtitle={
                describeCall(
                  outcome,
                  pledge,
                  callbackAt && formatDate(callbackAt),
                ) || null
              }
              onPress={() => onOpen(id)}
            />
          ))}
        </Column>
      </Section>
    </>
  );
}
