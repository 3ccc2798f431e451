// Rows that were set aside because their id is another person's, each beside that person.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useMutation, useQuery } from "@tanstack/react-query";

import { fullName } from "@field/rules/platform/name-case";
import { counted } from "@field/rules/platform/wording";
import type {
  Conflict,
  ConflictAnswer,
} from "@field/validators/voters/import-results";

import {
  Banner,
  Button,
  Card,
  Column,
  confirm,
  QueryView,
  Row,
  Section,
  Text,
} from "~/components/ui";
import { errorMessage, queryClient, trpc } from "~/lib/api";
import { streetLine } from "../../records";

export function Conflicts({
  id,
  count,
}: {
  id: string;
  count: number;
}): ReactElement {
  const query = useQuery(trpc.imports.conflicts.queryOptions({ id }));
  return (
    <Section label="Set aside for review">
      <Text tone="muted">
        {counted(count, "row")} had the id of a different person, and changed
        nothing. If there are many, the id column may be from another source.
      </Text>
      <QueryView query={query}>
        {({ conflicts }) => (
          <>
            {conflicts.map((conflict) => (
              <ConflictCard
                key={conflict.position}
                id={id}
                conflict={conflict}
              />
            ))}
          </>
        )}
      </QueryView>
    </Section>
  );
}

function ConflictCard({
  id,
  conflict: { position, row, inFile, voter },
}: {
  id: string;
  conflict: Conflict;
}): ReactElement {
  const save = useMutation(
    trpc.imports.answerConflict.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(),
    }),
  );
  const answer = (answer: ConflictAnswer["answer"]) =>
    save.mutate({ id, position, answer });
  async function overwrite(name: string) {
    const isSure = await confirm({
      title: `Is ${name} now ${fullName(inFile)}?`,
      message: "Their record takes this row’s details, and keeps its history.",
      confirmLabel: "Update the voter",
    });
    if (isSure) answer("same_person");
  }

  return (
    <Card>
      <Row gap="md" style={styles.sides}>
        <PersonFacts label={`Row ${row} of the file`} person={inFile} />
        {voter && (
          <PersonFacts
            label="Has this id"
            person={{ ...voter, born: voter.dob }}
          />
        )}
      </Row>
      {save.error && <Banner tone="error" message={errorMessage(save.error)} />}
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label="Keep as two people"
          disabled={save.isPending}
          onPress={() => answer("another_person")}
        />
        {voter && (
          <Button
            compact
            variant="secondary"
            label="Same person"
            disabled={save.isPending}
            onPress={() => overwrite(fullName(voter))}
          />
        )}
      </Row>
    </Card>
  );
}

function PersonFacts({
  label,
  person,
}: {
  label: string;
  person: Conflict["inFile"];
}): ReactElement {
  return (
    <Column fill gap="none">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{fullName(person)}</Text>
      <Text variant="small">{streetLine(person)}</Text>
      {person.born ? <Text variant="small">Born {person.born}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ sides: { alignItems: "flex-start" } });
