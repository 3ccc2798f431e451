// The Petitions tab: every drive with its progress.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import type { Petition } from "@field/validators/petitions/petitions";

import {
  Card,
  Column,
  EmptyState,
  QueryView,
  Screen,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { palette } from "~/styles";
import { LazyPetitionSheet } from "./LazyPetitionSheet";
import { NotAFiling } from "./NotAFiling";
import { PetitionProgress } from "./PetitionProgress";

export function PetitionsScreen(): ReactElement {
  const query = useQuery(
    trpc.petitions.list.queryOptions(
      undefined,
      useLive("signatures", "petitions", "voids", "voters"),
    ),
  );
  const [isCreating, setCreating] = useState(false);
  return (
    <Screen
      title="Petition drives"
      emphasis="drives"
      mainAction={{
        icon: "plus",
        label: "New petition",
        onPress: () => setCreating(true),
      }}
    >
      <QueryView query={query}>
        {({ petitions }) =>
          petitions.length ? (
            petitions.map((petition) => (
              <PetitionCard key={petition.id} {...petition} />
            ))
          ) : (
            <EmptyState
              icon="edit-3"
              title="No petitions yet"
              message="Make one and choose who collects. Each signature is checked against your voter file on the spot."
            />
          )
        }
      </QueryView>
      <NotAFiling />
      {isCreating && <LazyPetitionSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}

function PetitionCard({
  id,
  title,
  jurisdiction,
  ...progress
}: Petition): ReactElement {
  return (
    <Card
      accent={palette.petitions}
      onPress={() => router.push(`/petitions/${id}`)}
    >
      <Column gap="none">
        <Text variant="heading">{title}</Text>
        {jurisdiction ? (
          <Text variant="small" tone="muted">
            {jurisdiction}
          </Text>
        ) : null}
      </Column>
      <PetitionProgress {...progress} />
    </Card>
  );
}
