// A voter's ballots and past votes.
import type { ReactElement } from "react";

import { BALLOT_LABELS } from "@field/validators/voters/ballot-options";
import type { VoterDetail } from "@field/validators/voters/voters";

import { Card, Row, Section, Text } from "~/components/ui";

export function VoterBallots({
  ballots,
}: Pick<VoterDetail, "ballots">): ReactElement | null {
  if (ballots.length === 0) return null;
  return (
    <Section label="Ballots">
      <Card>
        {ballots.map(({ electionId, name, status }) => (
          <Row key={electionId} spread wrap>
            <Text tone="muted">{name}</Text>
            <Text tone={status === "rejected" ? "caution" : undefined}>
              {BALLOT_LABELS[status]}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
