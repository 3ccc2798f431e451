// One petition for its organizer: progress, collectors, and every signature.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { PetitionReview } from "@field/validators/petitions/petitions";

import { DownloadButton } from "~/components/DownloadButton";
import {
  Button,
  Card,
  QueryView,
  Row,
  Screen,
  Text,
  TwoPane,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { palette } from "~/styles";
import { LazyPetitionSheet } from "../LazyPetitionSheet";
import { NotAFiling } from "../NotAFiling";
import { PetitionProgress } from "../PetitionProgress";
import { SignatureList } from "./SignatureList";

export function PetitionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    trpc.petitions.get.queryOptions(
      { id },
      useLive("signatures", "petitions", "voids", "voters"),
    ),
  );
  return (
    <Screen
      back="/petitions"
      compactOnPhone
      width="wide"
      title={query.data?.title ?? "Petition"}
      mainAction={
        query.data && {
          icon: "edit-3",
          label: "Collect signatures",
          onPress: () => router.push(`/collect/${id}`),
        }
      }
    >
      <QueryView query={query}>
        {(petition) => (
          <TwoPane
            leftWidth={360}
            left={
              <>
                <Summary petition={petition} />
                <NotAFiling />
              </>
            }
            right={<SignatureList petition={petition} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Summary({ petition }: { petition: PetitionReview }): ReactElement {
  const { id, title, assigneeIds } = petition;
  const [isEditing, setEditing] = useState(false);
  return (
    <Card accent={palette.petitions}>
      <PetitionProgress {...petition} />
      <Text variant="small" tone="muted">
        {assigneeIds.length
          ? counted(assigneeIds.length, "collector")
          : "Nobody is assigned yet"}
        . {describeJurisdiction(petition)}
      </Text>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label="Edit or assign"
          onPress={() => setEditing(true)}
        />
        <DownloadButton
          label="Export"
          path={`/petitions/${id}/export`}
          fileName={`${title}.csv`}
        />
      </Row>
      {isEditing && (
        <LazyPetitionSheet
          petition={petition}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

function describeJurisdiction({
  jurisdiction,
  isDistrict,
}: PetitionReview): string {
  if (isDistrict)
    return `Signers from outside ${jurisdiction} are flagged, and still count here.`;
  return jurisdiction
    ? `${jurisdiction} is not one of your districts, so nobody is flagged as living outside it.`
    : "No jurisdiction is set.";
}
