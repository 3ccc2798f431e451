import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { router } from "expo-router";

import { fullName } from "@field/rules/platform/name-case";
import type { Voter } from "@field/validators/voters/voters";

import { Column, Row, Text, Touchable } from "~/components/ui";
import { palette, space } from "~/styles";
import { streetLine } from "./street-line";

interface VoterRowProps {
  voter: Voter;
  /** Called as the voter's page opens, so that a sheet holding this row can close. */
  onOpen?: () => void;
}

export function VoterRow({ voter, onOpen }: VoterRowProps): ReactElement {
  const open = () => {
    onOpen?.();
    router.push(`/voters/${voter.id}`);
  };
  return (
    <Touchable onPress={open} testID="voter-row" style={styles.row}>
      <Row>
        <Column fill gap="none">
          <Text variant="strong">{fullName(voter)}</Text>
          <Text variant="small" tone="muted">
            {streetLine(voter)}
          </Text>
        </Column>
        <Column gap="none" style={styles.facts}>
          <Text variant="small">
            {[voter.party, voter.age].filter(Boolean).join(" · ")}
          </Text>
          {voter.supportScore !== null && (
            <Text variant="small" tone="muted">
              Score {voter.supportScore}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.lineFaint,
  },
  facts: { alignItems: "flex-end", maxWidth: "45%" },
});
