// One unit of a building. An outcome saves at once, and the unit's name opens its Door sheet.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MarkedDoor } from "@field/rules/doors/door-status";
import { stillThere } from "@field/rules/doors/door-status";
import { t } from "@field/rules/platform/translate";
import type { DoorResult } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";

import { ListRow } from "~/components/ui";
import { palette, space } from "~/styles";
import { residentNames, unitName } from "../door-words";
import type { DoorEntry } from "../log-doors";
import { StatusMark } from "../StatusMark";
import { statusWords } from "../stop-pin";
import { askInstead } from "./ask-instead";
import { WHO_QUESTIONS } from "./door-draft";
import { OutcomeChoice } from "./OutcomeChoice";
import { WhoChoice } from "./WhoChoice";

interface UnitRowProps {
  door: MarkedDoor;
  /** The member's own results from this visit. Another tap replaces the chosen resident's. */
  thisVisit: DoorResult[];
  onLog: (entry: DoorEntry) => void;
  onOpen: () => void;
}

export function UnitRow({
  door,
  thisVisit,
  onLog,
  onOpen,
}: UnitRowProps): ReactElement {
  const [pickedId, pick] = useState<string>();
  const firstId = stillThere(door)[0]!.id;
  const voterId = pickedId ?? thisVisit.at(-1)?.voterId ?? firstId;
  const resultOf = (id: string) =>
    thisVisit.findLast((result) => result.voterId === id);
  const shown = resultOf(voterId);

  const logOutcome = async (outcome: DoorOutcome) => {
    if (!shown) return onLog({ voterId, outcome });
    // Answers and support would be lost unseen, so a talk that has them is changed in its own sheet.
    if (shown.support || Object.keys(shown.answers).length) return onOpen();
    if (outcome === shown.outcome) return;
    // A door with a result is unknocked only when someone has moved and another remains.
    if (door.status !== "unknocked")
      return onLog({
        voterId,
        outcome,
        notes: shown.notes,
        supersedes: shown.id,
      });
    const replaced = (await askInstead(door, shown, firstId))
      ? shown
      : undefined;
    pick(firstId);
    onLog({
      voterId: firstId,
      outcome,
      notes: replaced?.notes,
      supersedes: replaced?.id,
    });
  };
  const pickVoter = async (id: string) => {
    if (shown && !resultOf(id) && (await askInstead(door, shown, id))) {
      const { outcome, answers, support, notes } = shown;
      onLog({
        voterId: id,
        outcome,
        answers,
        support,
        notes,
        supersedes: shown.id,
      });
    }
    pick(id);
  };
  const aboutSomeone = [shown, ...thisVisit].find(
    (result) => result && WHO_QUESTIONS[result.outcome],
  );
  return (
    <View role="group" aria-label={unitName(door)} style={styles.unit}>
      <ListRow
        leading={<StatusMark status={door.status} />}
        title={unitName(door)}
        subtitle={`${statusWords(door.status)} · ${residentNames(door)}`}
        onPress={onOpen}
      />
      <OutcomeChoice
        label={t("Outcome for {door}", { door: unitName(door) })}
        value={shown?.outcome}
        onChange={(outcome) => void logOutcome(outcome)}
      />
      <WhoChoice
        door={door}
        outcome={aboutSomeone?.outcome}
        value={voterId}
        loggedFor={(id) => resultOf(id)?.outcome}
        onChange={(id) => void pickVoter(id)}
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
