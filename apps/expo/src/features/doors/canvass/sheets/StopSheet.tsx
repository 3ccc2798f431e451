// What a pin opens: the Multi-unit sheet for a building, and otherwise its door.
import type { ReactElement } from "react";
import { useState } from "react";

import type { MarkedStop } from "@field/rules/doors/door-status";
import type { TurfPacket } from "@field/validators/doors/turfs";

import type { Capture } from "~/features/platform/outbox";
import { DoorSheet } from "./DoorSheet";
import { MultiUnitSheet } from "./MultiUnitSheet";

const MULTI_UNIT_FROM = 3;

interface StopSheetProps {
  turf: TurfPacket;
  stop: MarkedStop;
  refused: Capture<"attempt">[];
  onClose: () => void;
}

export function StopSheet({
  turf,
  stop,
  refused,
  onClose,
}: StopSheetProps): ReactElement {
  const isBuilding = stop.doors.length >= MULTI_UNIT_FROM;
  const unknocked = stop.doors.filter(({ status }) => status === "unknocked");
  const [doorId, setDoorId] = useState(
    isBuilding ? undefined : (unknocked[0] ?? stop.doors[0])?.id,
  );
  const door = stop.doors.find(({ id }) => id === doorId);
  if (!door)
    return (
      <MultiUnitSheet
        turf={turf}
        stop={stop}
        onOpenDoor={setDoorId}
        onClose={onClose}
      />
    );

  const leave = isBuilding ? () => setDoorId(undefined) : onClose;
  const neighbour = isBuilding
    ? undefined
    : unknocked.find((each) => each !== door);
  return (
    <DoorSheet
      key={door.id}
      turf={turf}
      stop={stop}
      door={door}
      refused={refused}
      onSwitch={stop.doors.length === 2 ? setDoorId : undefined}
      onSaved={neighbour ? () => setDoorId(neighbour.id) : leave}
      onClose={leave}
    />
  );
}
