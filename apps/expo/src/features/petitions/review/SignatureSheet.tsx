// One signature: what the signer wrote and drew, beside the voter that it matched.
import type { ReactElement } from "react";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { fullName } from "@field/rules/platform/name-case";
import type { ReviewedSignature } from "@field/validators/petitions/petitions";

import { Banner, Button, Column, ListRow, Row, Sheet } from "~/components/ui";
import { voidResult } from "~/features/contacts/voids";
import { VoterSearch } from "~/features/voters/records";
import { api, errorMessage, trpc } from "~/lib/api";
import { formatDate, formatDateTime } from "~/lib/format";
import { queryClient } from "~/lib/query-client";
import { useImageUri } from "~/lib/use-image-uri";
import { corner, palette } from "~/styles";
import { StatusBadge } from "../StatusBadge";

interface SignatureSheetProps {
  signature: ReviewedSignature;
  jurisdiction: string;
  onClose: () => void;
}

export function SignatureSheet({
  signature,
  jurisdiction,
  onClose,
}: SignatureSheetProps): ReactElement {
  const {
    id,
    name,
    address,
    dob,
    status,
    isOutside,
    isDoubtful,
    decision,
    voter,
    collector,
    capturedAt,
  } = signature;
  const uri = useImageUri(`/signatures/${id}/image`);
  const [isSearching, setSearching] = useState(false);
  const match = useMutation({
    mutationFn: (voterId: string | null) =>
      api.signatures.match.mutate({ id, voterId }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries(trpc.petitions.pathFilter()),
        queryClient.invalidateQueries(trpc.signatures.pathFilter()),
      ]).then(onClose),
  });
  const failure = match.error && (
    <Banner tone="error" message={errorMessage(match.error)} />
  );
  if (isSearching)
    return (
      <Sheet title={`Who is ${name}?`} onClose={onClose}>
        {failure}
        <VoterSearch initial={name} onPick={({ id }) => match.mutate(id)} />
      </Sheet>
    );
  return (
    <Sheet title={name} onClose={onClose}>
      <Row>
        <StatusBadge status={status} />
      </Row>
      {isOutside && (
        <Banner
          tone="caution"
          message={`This voter lives outside ${jurisdiction}.`}
        />
      )}
      {isDoubtful && (
        <Banner
          tone="caution"
          message="The first name or street differs from the voter's. Confirm the match, or unmatch it."
        />
      )}
      <View style={styles.paper}>
        {uri && (
          <Image
            accessibilityLabel={`Signature of ${name}`}
            source={{ uri }}
            resizeMode="contain"
            style={styles.picture}
          />
        )}
      </View>
      <Column gap="none">
        <ListRow
          divider
          icon="home"
          title={address}
          subtitle={`Born ${formatDate(dob)}`}
        />
        <ListRow
          divider
          icon="clock"
          title={`Collected by ${collector}`}
          subtitle={formatDateTime(capturedAt)}
        />
        {voter ? (
          <ListRow
            icon="user"
            title={`Matches ${fullName(voter)}`}
            subtitle={voter.address}
            onPress={() => {
              onClose();
              router.push(`/voters/${voter.id}`);
            }}
          />
        ) : (
          <ListRow
            icon="search"
            title="No match in the voter file"
            subtitle="Kept, but not counted"
          />
        )}
        {decision && (
          <ListRow
            icon="edit-3"
            title={`${voter ? "Matched" : "Unmatched"} by ${decision.by}`}
            subtitle={formatDateTime(decision.at)}
          />
        )}
      </Column>
      {failure}
      <Row wrap>
        {voter && isDoubtful && (
          <Button
            compact
            label="Confirm match"
            disabled={match.isPending}
            onPress={() => match.mutate(voter.id)}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={voter ? "Match another voter" : "Match a voter"}
          onPress={() => setSearching(true)}
        />
        {voter && (
          <Button
            compact
            variant="secondary"
            label="Unmatch"
            disabled={match.isPending}
            onPress={() => match.mutate(null)}
          />
        )}
      </Row>
      <Button
        label="Void signature"
        variant="danger"
        compact
        onPress={async () => {
          if (await voidResult(id, "signature")) onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 160,
    overflow: "hidden",
    borderRadius: corner.input,
    backgroundColor: palette.text,
  },
  picture: { flex: 1 },
});
