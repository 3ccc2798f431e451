// A block's results so far, and its prospects, any of whom can be opened.
import type { ReactElement } from "react";

import { CALL_TIME_WORDS, describeCall } from "@field/rules/donor-wording";
import type { CallBlockDetail } from "@field/validators/call-time";
import { CALL_TIME_OUTCOMES } from "@field/validators/donor-options";

import { Card, Column, ListRow, Row, Section, Stat } from "~/components/ui";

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
        <Row wrap gap="md">
          {CALL_TIME_OUTCOMES.map((outcome) => (
            <Stat
              key={outcome}
              label={CALL_TIME_WORDS[outcome]}
              value={totals.outcomes[outcome]}
            />
          ))}
        </Row>
      </Card>
      <Section label="Prospects">
        <Column gap="none">
          {prospects.map(({ id, name, outcome, pledge }) => (
            <ListRow
              key={id}
              divider
              icon={
                id === currentId
                  ? "arrow-right-circle"
                  : outcome
                    ? "check-circle"
                    : "circle"
              }
              title={name}
              subtitle={outcome && describeCall(outcome, pledge)}
              onPress={() => onOpen(id)}
            />
          ))}
        </Column>
      </Section>
    </>
  );
}
