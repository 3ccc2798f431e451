// This door's earlier results in the turf. A member can correct or undo their own, and sees why any was refused.
import type { ReactElement } from "react";
import { useState } from "react";

import type { MarkedDoor } from "@field/rules/doors/door-status";
import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { DoorResult, TurfPacket } from "@field/validators/doors/turfs";

import { Banner, Button, Column, Row, Text } from "~/components/ui";
import { ContactRow } from "~/features/contacts/attempts";
import type { Capture } from "~/features/platform/outbox";
import { useMember } from "~/lib/session";
import { useSettled } from "~/lib/use-settled";
import { WHO_QUESTIONS } from "./door-draft";

/** An undo slides the next Undo under the finger, so that one waits out a slow double tap. */
const UNDO_PAUSE_MS = 1_500;

interface DoorHistoryProps {
  turf: TurfPacket;
  door: MarkedDoor;
  refused: Capture<"attempt">[];
  onCorrect: (result: DoorResult) => void;
  onUndo: (result: DoorResult) => void;
}

export function DoorHistory({
  turf,
  door,
  refused,
  onCorrect,
  onUndo,
}: DoorHistoryProps): ReactElement {
  const { memberId } = useMember();
  const [undos, setUndos] = useState(0);
  const hasJustUndone = useSettled(undos, UNDO_PAUSE_MS) !== undos;
  const voterOf = ({ voterId }: { voterId: string }) =>
    door.voters.find(({ id }) => id === voterId);
  return (
    <>
      {refused
        .filter(({ payload }) => voterOf(payload))
        .map(({ id, reason = "" }) => (
          <Banner
            key={id}
            tone="caution"
            title={t("A result here was not accepted")}
            message={reason}
          />
        ))}
      {door.results.map((result) => {
        const { outcome, support, notes, capturedAt } = result;
        const isOwn = result.memberId === memberId;
        const memberName = isOwn
          ? t("You")
          : turf.assignees.find(({ id }) => id === result.memberId)
              ?.displayName;
        return (
          <Column key={result.id} gap="xs">
            {door.voters.length > 1 && WHO_QUESTIONS[outcome] && (
              <Text variant="smallStrong">{fullName(voterOf(result)!)}</Text>
            )}
            <ContactRow
              contact={{
                channel: "door",
                outcome,
                support,
                notes,
                capturedAt,
                memberName,
              }}
            />
            {isOwn && (
              <Row>
                <Button
                  compact
                  variant="secondary"
                  icon="edit-2"
                  label={t("Correct")}
                  onPress={() => onCorrect(result)}
                />
                <Button
                  compact
                  variant="secondary"
                  icon="corner-up-left"
                  label={t("Undo")}
                  disabled={hasJustUndone}
                  onPress={() => {
                    setUndos(undos + 1);
                    onUndo(result);
                  }}
                />
              </Row>
            )}
          </Column>
        );
      })}
    </>
  );
}
