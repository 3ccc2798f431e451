import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";
import { nameCase } from "@field/rules/platform/name-case";
import { counted } from "@field/rules/platform/wording";
import type { Voter } from "@field/validators/voters/voters";

import { Card, Column, Row, Text } from "~/components/ui";
import { streetLine } from "~/features/voters/records";

export function VoterFacts({ voter }: { voter: Voter }): ReactElement {
  const { city, zip, phone, voteHistoryCount, supportScore } = voter;
  const town = [city && nameCase(city), zip].filter(Boolean).join(" ");
  const facts = {
    Address: `${streetLine(voter)}\n${town}`.trim(),
    Phone: phone && formatPhone(phone),
    Party: voter.party,
    Age: voter.age,
    Gender: voter.gender,
    "Voter ID": voter.externalId,
    Precinct: voter.precinct,
    District: voter.district,
    "Vote history":
      voteHistoryCount === null ? null : counted(voteHistoryCount, "election"),
    "Support score": supportScore === null ? null : `${supportScore} of 100`,
  };
  return (
    <Card>
      <Row wrap gap="md" style={styles.grid}>
        {Object.entries(facts).map(([label, value]) => (
          <Column key={label} gap="none" style={styles.fact}>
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
