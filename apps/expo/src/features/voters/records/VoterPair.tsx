import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { fullName } from "@field/rules/platform/name-case";
import type { VoterFieldName } from "@field/rules/voters/voter-fields";
import { voterField } from "@field/rules/voters/voter-fields";
import type { Voter } from "@field/validators/voters/voters";

import {
  Button,
  Column,
  confirm,
  Row,
  Text,
  toast,
  toastError,
} from "~/components/ui";
import { api } from "~/lib/api";
import { refetchVoters } from "./refetch-voters";
import { streetLine } from "./street-line";

const COMPARED: VoterFieldName[] = [
  "dob",
  "age",
  "phone",
  "party",
  "externalId",
];

function factsOf(
  voter: Voter,
): [label: string, value: string | number | null][] {
  return [
    ["Address", [streetLine(voter), voter.zip].filter(Boolean).join(", ")],
    ...COMPARED.map((name): [string, string | number | null] => {
      const { label, shown } = voterField(name);
      return [label, shown ? shown(voter) : voter[name]];
    }),
  ];
}

interface VoterPairProps {
  voters: Voter[];
  onMerged?: (kept: Voter) => void;
}

/** Two records side by side, to merge into either one. */
export function VoterPair({ voters, onMerged }: VoterPairProps): ReactElement {
  const facts = voters.map(factsOf);
  const keep = async (kept: Voter) => {
    const agreed = await confirm({
      title: "Merge into one voter?",
      message: `${fullName(kept)} of ${streetLine(kept)} stays, and gains the other record's history, phones and any details that this one lacks. A merge cannot be undone.`,
      confirmLabel: "Merge",
      danger: true,
    });
    if (!agreed) return;
    const gone = voters.find((voter) => voter !== kept)!;
    await api.voters.merge.mutate({ id: kept.id, otherId: gone.id });
    onMerged?.(kept);
    toast(`${fullName(kept)} is now one voter.`);
    await refetchVoters();
  };
  const sideBySide = (
    key: string,
    cell: (voter: Voter, side: number) => ReactElement,
  ) => (
    <Row key={key} gap="md" style={styles.row}>
      {voters.map((voter, side) => (
        <Column key={voter.id} fill gap="none">
          {cell(voter, side)}
        </Column>
      ))}
    </Row>
  );
  return (
    <Column gap="sm">
      {sideBySide("name", (voter) => (
        <Text variant="strong">{fullName(voter)}</Text>
      ))}
      {facts[0]!.map(([label], line) => {
        const values = facts.map((own) => own[line]![1]);
        const stated = new Set(values.filter((value) => value !== null));
        return (
          stated.size > 0 &&
          sideBySide(label, (_, side) => (
            <>
              <Text
                variant="small"
                tone={stated.size > 1 ? "caution" : "muted"}
              >
                {stated.size > 1 ? `${label} differs` : label}
              </Text>
              <Text variant="small">{values[side] ?? "Not on file"}</Text>
            </>
          ))
        );
      })}
      {sideBySide("keep", (voter) => (
        <Button
          label="Keep this one"
          variant="secondary"
          compact
          onPress={() => keep(voter).catch(toastError)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
