import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { fullName } from "@field/rules/platform/name-case";
import { keptText } from "@field/rules/voters/kept-values";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";
import type { Voter } from "@field/validators/voters/voters";

import {
  Banner,
  Button,
  Card,
  Column,
  confirm,
  goBack,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  toast,
  toastError,
  TwoPane,
} from "~/components/ui";
import { ContactRow } from "~/features/contacts/attempts";
import { voidResult } from "~/features/contacts/voids";
import { VoterBallots } from "~/features/voters/elections";
import { refetchVoters, RestoreButton } from "~/features/voters/records";
import { api, trpc } from "~/lib/api";
import { CorrectionSheet } from "./CorrectionSheet";
import { MergeSheet } from "./MergeSheet";
import { FactGrid, VoterFacts } from "./VoterFacts";
import { VoterPin } from "./VoterPin";
import { VoterTags } from "./VoterTags";

async function deleteVoter(voter: Voter) {
  const name = fullName(voter);
  const agreed = await confirm({
    title: `Delete ${name}?`,
    message:
      "A voter with logged calls, knocks or signatures is marked inactive instead, so that their history is kept.",
    confirmLabel: "Delete",
    danger: true,
  });
  if (!agreed) return;
  try {
    const { result } = await api.voters.remove.mutate({ id: voter.id });
    toast(
      result === "deleted"
        ? `${name} was deleted.`
        : `${name} was marked inactive.`,
    );
    if (result === "deleted") goBack("/lists");
    await refetchVoters();
  } catch (error) {
    toastError(error);
  }
}

export function VoterScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useQuery(trpc.voters.get.queryOptions({ id }));
  const [merging, setMerging] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  return (
    <Screen
      compactOnPhone
      title={detail.data ? fullName(detail.data.voter) : "Voter"}
      back="/lists"
      width="wide"
    >
      <QueryView query={detail}>
        {({ voter, history, ballots, kept, tags }) => (
          <>
            {!voter.active && (
              <Row gap="md">
                <Column fill>
                  <Banner
                    tone="caution"
                    message="Inactive: left out of counts, lists, calls and doors."
                  />
                </Column>
                <RestoreButton voter={voter} />
              </Row>
            )}
            <TwoPane
              left={
                <Column>
                  <Section
                    label="Details"
                    action={
                      <Button
                        label="Correct"
                        icon="edit-2"
                        variant="secondary"
                        compact
                        onPress={() => setCorrecting(true)}
                      />
                    }
                  >
                    <VoterFacts voter={voter} />
                  </Section>
                  <VoterBallots ballots={ballots} />
                  <VoterTags voterId={id} tags={tags} />
                  <Section label="Contact history">
                    <Card>
                      <Column>
                        {history.map((contact) => (
                          <Row key={contact.id}>
                            <Column fill>
                              <ContactRow contact={contact} />
                            </Column>
                            <Button
                              label="Void"
                              aria-label={`Void ${OUTCOME_WORDS[contact.outcome]} by ${contact.memberName}`}
                              variant="link"
                              compact
                              onPress={() =>
                                voidResult(
                                  contact.id,
                                  contact.channel === "phone" ? "call" : "door",
                                )
                              }
                            />
                          </Row>
                        ))}
                        {history.length === 0 && (
                          <Text tone="muted">
                            Nobody has called or knocked yet.
                          </Text>
                        )}
                      </Column>
                    </Card>
                  </Section>
                </Column>
              }
              right={
                <Column>
                  <VoterPin voter={voter} />
                  {kept.length > 0 && (
                    <Section label="Kept columns">
                      <FactGrid
                        facts={kept.map((each) => [each.label, keptText(each)])}
                      />
                    </Section>
                  )}
                  <Button
                    label="Merge with a duplicate"
                    icon="git-merge"
                    variant="secondary"
                    compact
                    onPress={() => setMerging(true)}
                    style={{ alignSelf: "flex-start" }}
                  />
                  {voter.active && (
                    <Button
                      label="Delete voter"
                      icon="trash-2"
                      variant="danger"
                      compact
                      onPress={() => deleteVoter(voter)}
                      style={{ alignSelf: "flex-start" }}
                    />
                  )}
                </Column>
              }
            />
            {merging && (
              <MergeSheet voter={voter} onClose={() => setMerging(false)} />
            )}
            {correcting && (
              <CorrectionSheet
                voter={voter}
                onClose={() => setCorrecting(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
