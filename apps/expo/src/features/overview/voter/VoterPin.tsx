import type { ReactElement } from "react";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMutation } from "@tanstack/react-query";

import type { LngLat } from "@field/rules/platform/bounds";
import type { Placement } from "@field/validators/platform/enums";
import type { Voter } from "@field/validators/voters/voters";

import { Banner, Button, Row, Section, Text, toast } from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { errorMessage, trpc } from "~/lib/api";
import { FieldMap } from "~/platform/map";
import { corner, palette } from "~/styles";

const PLACEMENT_WORDS: Record<Placement, string> = {
  file: "Placed by the coordinates in the voter file.",
  street: "Placed by house number along the street.",
  near: "Placed near the address: the street was found, but not the number.",
  zip: "Placed only by ZIP area, so this is not their door.",
  admin: "Placed by an admin. Later imports leave it here.",
};
/** About 250 m each way. */
const AROUND = 0.0025;

/** Added to the word that a voter has moved, since their precinct may have followed. */
export const precinctNews = ({ precinct }: Voter): string =>
  precinct ? ` Their precinct is ${precinct}.` : "";

interface VoterPinProps {
  voter: Voter;
  /** Starts ready for a new pin, and calls this once it is saved or cancelled. */
  onAnswered?: () => void;
}

/** Where the voter is on the map, and the way to move them. */
export function VoterPin({ voter, onAnswered }: VoterPinProps): ReactElement {
  const { id, lng, lat } = voter;
  const [movedTo, setMovedTo] = useState<LngLat | undefined>(
    onAnswered && [lng, lat],
  );
  function stopMoving() {
    setMovedTo(undefined);
    onAnswered?.();
  }
  const move = useMutation(
    trpc.voters.move.mutationOptions({
      onSuccess: async (saved) => {
        await refetchVoters();
        stopMoving();
        toast(`Pin moved.${precinctNews(saved.voter)}`);
      },
    }),
  );
  const pins = useMemo(
    () => [
      {
        id,
        at: movedTo ?? ([lng, lat] satisfies LngLat),
        color: palette.caution,
        active: true,
      },
    ],
    [id, lng, lat, movedTo],
  );

  return (
    <Section
      label="Location"
      action={
        movedTo ? (
          <Row>
            <Button
              label="Cancel"
              variant="link"
              compact
              onPress={stopMoving}
            />
            <Button
              label="Save pin"
              compact
              busy={move.isPending}
              onPress={() =>
                move.mutate({ id, lng: movedTo[0], lat: movedTo[1] })
              }
            />
          </Row>
        ) : (
          <Button
            label="Move pin"
            icon="map-pin"
            variant="secondary"
            compact
            onPress={() => setMovedTo([lng, lat])}
          />
        )
      }
    >
      {move.error && <Banner tone="error" message={errorMessage(move.error)} />}
      <View style={styles.map}>
        <FieldMap
          label="Map of this voter's home"
          bounds={[lng - AROUND, lat - AROUND, lng + AROUND, lat + AROUND]}
          pins={pins}
          onTap={({ at }) => movedTo && setMovedTo(at)}
        />
      </View>
      <Text variant="small" tone={movedTo ? "default" : "muted"} role="status">
        {movedTo
          ? "Tap the map where this voter lives."
          : PLACEMENT_WORDS[voter.placement]}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 340,
    overflow: "hidden",
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
});
