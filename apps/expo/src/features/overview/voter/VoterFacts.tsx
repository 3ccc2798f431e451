import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { nameCase } from "@field/rules/platform/name-case";
import {
  VOTER_FIELD_NAMES,
  voterField,
} from "@field/rules/voters/voter-fields";
import type { Voter } from "@field/validators/voters/voters";

import { Card, Column, Row, Text } from "~/components/ui";
import { streetLine } from "~/features/voters/records";

export function VoterFacts({ voter }: { voter: Voter }): ReactElement {
  const { city, zip } = voter;
  const town = [city && nameCase(city), zip].filter(Boolean).join(" ");
  const facts: Record<string, string | number | null> = {
    Address: `${streetLine(voter)}\n${town}`.trim(),
  };
  for (const name of VOTER_FIELD_NAMES) {
    const { label, stored, shown } = voterField(name);
    const isSpareId =
      stored === "id" &&
      name !== "externalId" &&
      [null, voter.externalId].includes(voter[name] as string | null);
    if (shown !== false && !isSpareId)
      facts[label] = shown ? shown(voter) : voter[name];
  }
  return <FactGrid facts={Object.entries(facts)} />;
}

export function FactGrid({
  facts,
}: {
  facts: [label: string, value: string | number | null][];
}): ReactElement {
  return (
    <Card>
      <Row wrap gap="md" style={styles.grid}>
        {facts.map(([label, value], at) => (
          <Column key={at} gap="none" style={styles.fact}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text selectable tone={value === null ? "muted" : "default"}>
              {value ?? "Not on file"}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  fact: { flexBasis: "40%", flexGrow: 1, flexShrink: 1 },
});
