// Which elections count towards vote history.
import type { ReactElement } from "react";
import { useState } from "react";

import { Button, Card, Chip, ChipRow, Section, Text } from "~/components/ui";

interface ElectionChoiceProps {
  offered: string[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

const SHOWN_AT_FIRST = 8;

export function ElectionChoice({
  offered,
  chosen,
  onChange,
}: ElectionChoiceProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const shown = offered.filter(
    (election, at) =>
      showsAll || at < SHOWN_AT_FIRST || chosen.includes(election),
  );
  return (
    <Section label="Vote history">
      <Card>
        <Text tone="muted">
          A voter's history is how many of the chosen elections they voted in.
        </Text>
        <ChipRow label="Elections that count">
          {shown.map((election) => (
            <Chip
              key={election}
              label={election.replace("-11 general", " general")}
              selected={chosen.includes(election)}
              onPress={() =>
                onChange(
                  chosen.includes(election)
                    ? chosen.filter((other) => other !== election)
                    : [...chosen, election],
                )
              }
            />
          ))}
        </ChipRow>
        {shown.length < offered.length && (
          <Button
            variant="link"
            label="Show earlier elections"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}
