// One signature: what the signer wrote and drew, beside the voter that it matched.
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { router } from "expo-router";

import { fullName } from "@field/rules/platform/name-case";
import type { ReviewedSignature } from "@field/validators/petitions/petitions";

import { Banner, Button, Column, ListRow, Row, Sheet } from "~/components/ui";
import { voidResult } from "~/features/contacts/voids";
import { formatDate, formatDateTime } from "~/lib/format";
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
    voter,
    collector,
    capturedAt,
  } = signature;
  const uri = useImageUri(`/signatures/${id}/image`);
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
      </Column>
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
