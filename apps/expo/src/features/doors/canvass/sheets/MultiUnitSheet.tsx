// Every unit of a building, each taking an outcome in one tap.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useMutation } from "@tanstack/react-query";

import type { MarkedDoor, MarkedStop } from "@field/rules/doors/door-status";
import { stillThere } from "@field/rules/doors/door-status";
import { addressCase } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { TurfPacket } from "@field/validators/doors/turfs";

import { Banner, Button, Sheet } from "~/components/ui";
import { useMember } from "~/lib/session";
import { LongList } from "~/platform/long-list";
import { stopSummary } from "../door-words";
import type { DoorEntry } from "../log-doors";
import { logDoors } from "../log-doors";
import { UnitRow } from "./UnitRow";

/** A tap this soon after the member's own result is taken as a correction, and a later one as another visit. */
const SAME_VISIT_MS = 30 * 60_000;
const LONG_FROM = 12;
const UNIT_HEIGHT = 170;

interface MultiUnitSheetProps {
  turf: TurfPacket;
  stop: MarkedStop;
  onOpenDoor: (doorId: string) => void;
  onClose: () => void;
}

export function MultiUnitSheet({
  turf,
  stop,
  onOpenDoor,
  onClose,
}: MultiUnitSheetProps): ReactElement {
  const { memberId } = useMember();
  const [visitStart] = useState(() => Date.now() - SAME_VISIT_MS);
  const log = useMutation({
    mutationFn: (entries: DoorEntry[]) => logDoors(turf, entries),
  });
  const rest = stop.doors.filter(({ status }) => status === "unknocked");
  const markRest = () =>
    log.mutate(
      rest.map((door) => ({
        voterId: stillThere(door)[0]!.id,
        outcome: "not_home",
      })),
    );
  const isLong = stop.doors.length >= LONG_FROM;
  const row = (door: MarkedDoor) => (
    <UnitRow
      key={door.id}
      door={door}
      thisVisit={door.results.filter(
        (result) =>
          result.memberId === memberId &&
          Date.parse(result.capturedAt) > visitStart,
      )}
      onLog={(entry) => log.mutate([entry])}
      onOpen={() => onOpenDoor(door.id)}
    />
  );

  return (
    <Sheet
      title={addressCase(stop.address)}
      subtitle={stopSummary(stop)}
      width={600}
      scroll={!isLong}
      onClose={onClose}
      footer={
        <>
          {log.error && <Banner tone="error" message={log.error.message} />}
          {rest.length > 0 ? (
            <Button
              variant="secondary"
              label={t("Mark the rest not home ({total})", {
                total: rest.length,
              })}
              busy={log.isPending}
              onPress={markRest}
            />
          ) : (
            <Button label={t("Done")} onPress={onClose} />
          )}
        </>
      }
    >
      {isLong ? (
        <LongList
          data={stop.doors}
          estimatedItemSize={UNIT_HEIGHT}
          style={{ flex: 1 }}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => row(item)}
        />
      ) : (
        <View>{stop.doors.map(row)}</View>
      )}
    </Sheet>
  );
}
