// One household: who lives there, what happened before, and the form for this knock.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import type { MarkedDoor, MarkedStop } from "@field/rules/doors/door-status";
import { addressCase, fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { TurfPacket } from "@field/validators/doors/turfs";

import {
  Banner,
  Button,
  Column,
  PillSwitch,
  Row,
  Sheet,
  Text,
} from "~/components/ui";
import type { Capture } from "~/features/platform/outbox";
import { BallotBadge } from "~/features/voters/elections";
import { mayDiscard } from "~/lib/may-discard";
import { useKeptDraft } from "~/lib/use-kept-draft";
import { unitName, voterFacts } from "../door-words";
import type { DoorEntry } from "../log-doors";
import { logDoors } from "../log-doors";
import { askInstead } from "./ask-instead";
import type { DoorDraft } from "./door-draft";
import {
  BLANK_DRAFT,
  correctionOf,
  hasDetails,
  readDraft,
  undoOf,
} from "./door-draft";
import { DoorForm } from "./DoorForm";
import { DoorHistory } from "./DoorHistory";

interface DoorSheetProps {
  turf: TurfPacket;
  stop: MarkedStop;
  door: MarkedDoor;
  refused: Capture<"attempt">[];
  /** Given at a two-unit address, whose doors are then both offered. */
  onSwitch?: (doorId: string) => void;
  onSaved: () => void;
  onClose: () => void;
}

export function DoorSheet(props: DoorSheetProps): ReactElement {
  const { turf, stop, door, refused, onSwitch, onSaved, onClose } = props;
  const { draft, setDraft, forget } = useKeptDraft(
    `door-draft ${turf.id} ${door.id}`,
    BLANK_DRAFT,
  );
  const [wasSent, setSent] = useState(false);
  const log = useMutation({
    mutationFn: (entry: DoorEntry) => logDoors(turf, [entry]),
  });
  const entry = readDraft(draft, door, turf.script);
  const discarding = async (then: () => void) => {
    if (!(await mayDiscard(hasDetails(draft)))) return;
    forget();
    then();
  };
  const saved = () => {
    forget();
    onSaved();
  };
  const save = () =>
    typeof entry === "string"
      ? setSent(true)
      : log.mutate(entry, { onSuccess: saved });
  const change = async (part: Partial<DoorDraft>) => {
    const { voterId, outcome, supersedes } = draft;
    const keepsBoth =
      outcome &&
      voterId &&
      part.voterId &&
      part.voterId !== voterId &&
      !supersedes &&
      hasDetails(draft) &&
      door.voters.some(({ id }) => id === voterId) &&
      !(await askInstead(door, { voterId, outcome }, part.voterId));
    if (keepsBoth && typeof entry !== "string")
      log.mutate(entry, {
        onSuccess: () => setDraft({ ...BLANK_DRAFT, outcome, ...part }),
      });
    else setDraft({ ...draft, ...part });
  };

  return (
    <Sheet
      title={addressCase(stop.address)}
      subtitle={door.unit && !onSwitch ? unitName(door) : undefined}
      width={600}
      onClose={() => discarding(onClose)}
      footer={
        <>
          {log.error && <Banner tone="error" message={log.error.message} />}
          {wasSent && typeof entry === "string" && (
            <Text variant="small" tone="error" center>
              {t("Check the marked field above.")}
            </Text>
          )}
          <Button
            label={draft.supersedes ? t("Save correction") : t("Save")}
            busy={log.isPending}
            onPress={save}
          />
        </>
      }
    >
      {onSwitch && (
        <PillSwitch
          label={t("Unit")}
          options={stop.doors.map((each) => ({
            value: each.id,
            label: unitName(each),
          }))}
          value={door.id}
          onChange={(id) =>
            id !== door.id && void discarding(() => onSwitch(id))
          }
        />
      )}
      <Column gap="xs">
        {door.voters.map((voter) => (
          <Row key={voter.id} spread wrap>
            <Text>{fullName(voter)}</Text>
            <BallotBadge ballot={voter.ballot} />
            <Text variant="small" tone="muted">
              {voterFacts(voter)}
            </Text>
          </Row>
        ))}
      </Column>
      {draft.supersedes ? (
        <Banner
          message={t("Correcting your earlier result.")}
          action={{ label: t("Cancel"), onPress: () => setDraft(BLANK_DRAFT) }}
        />
      ) : (
        <DoorHistory
          turf={turf}
          door={door}
          refused={refused}
          onCorrect={(result) =>
            void discarding(() => setDraft(correctionOf(result, turf.script)))
          }
          onUndo={(result) => log.mutate(undoOf(result))}
        />
      )}
      <DoorForm
        door={door}
        script={turf.script}
        draft={draft}
        missing={wasSent && typeof entry === "string" ? entry : undefined}
        onChange={(part) => void change(part)}
      />
    </Sheet>
  );
}
