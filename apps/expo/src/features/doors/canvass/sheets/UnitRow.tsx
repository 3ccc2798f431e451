// One unit of a building. An outcome saves at once, and the unit's name opens its Door sheet.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MarkedDoor } from "@field/rules/doors/door-status";
import type { DoorResult } from "@field/validators/doors/turfs";

import { ListRow } from "~/components/ui";
import { palette, space } from "~/styles";
import { residentNames, unitName } from "../door-words";
import type { DoorEntry } from "../log-doors";
import { StatusMark } from "../StatusMark";
import { statusWords } from "../stop-pin";
import { OutcomeChoice } from "./OutcomeChoice";
import { WhoChoice } from "./WhoChoice";

interface UnitRowProps {
  door: MarkedDoor;
  /** The member's own result from this visit, which another tap replaces. */
  thisVisit: DoorResult | undefined;
  onLog: (entry: DoorEntry) => void;
  onOpen: () => void;
}

export function UnitRow({
  door,
  thisVisit,
  onLog,
  onOpen,
}: UnitRowProps): ReactElement {
  const {
    id: supersedes,
    outcome,
    voterId = door.voters[0]!.id,
    answers,
    support,
    notes,
  } = thisVisit ?? {};
  const kept = { supersedes, voterId, notes };
  return (
    <View role="group" aria-label={unitName(door)} style={styles.unit}>
      <ListRow
        leading={<StatusMark status={door.status} />}
        title={unitName(door)}
        subtitle={`${statusWords(door.status)} · ${residentNames(door)}`}
        onPress={onOpen}
      />
      <OutcomeChoice
        label={`Outcome for ${unitName(door)}`}
        value={outcome}
        onChange={(chosen) => {
          // Answers and support would be lost unseen, so a talk that has them is changed in its own sheet.
          if (support || Object.keys(answers ?? {}).length) onOpen();
          else if (chosen !== outcome) onLog({ ...kept, outcome: chosen });
        }}
      />
      <WhoChoice
        door={door}
        outcome={outcome}
        value={voterId}
        onChange={(chosen) =>
          onLog({
            ...kept,
            answers,
            support,
            outcome: outcome!,
            voterId: chosen,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unit: {
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
