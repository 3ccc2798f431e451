// The organizer's shifts: the next few, with the rest and the past folded away.
import type { ReactElement } from "react";
import { useState } from "react";

import { counted } from "@field/rules/platform/wording";
import type { ListedShift } from "@field/validators/team/shifts";

import { Button, Card, ListRow, Section, Text } from "~/components/ui";
import { formatCount, formatSpan } from "~/lib/format";
import type { RosterMember } from "../../members/team-data";
import { ShiftForm } from "./ShiftForm";
import { ShiftSheet } from "./ShiftSheet";

const FEW = 4;

interface RowsProps {
  shifts: ListedShift[];
  onOpen: (id: string) => void;
}

function ShiftRows({ shifts, onOpen }: RowsProps): ReactElement {
  return (
    <Card rows>
      {shifts.map(({ id, name, signUps, kept, isOver, ...span }, place) => (
        <ListRow
          key={id}
          testID="shift"
          title={name}
          subtitle={`${formatSpan(span)}\n${formatCount(signUps)} signed up${isOver || kept ? `, ${formatCount(kept)} came` : ""}`}
          divider={place < shifts.length - 1}
          onPress={() => onOpen(id)}
        />
      ))}
    </Card>
  );
}

function Folded({
  noun,
  ...rows
}: RowsProps & { noun: string }): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (!rows.shifts.length) return null;
  return (
    <>
      <Button
        variant="link"
        compact
        label={`${isOpen ? "Hide" : "Show"} ${counted(rows.shifts.length, noun)}`}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <ShiftRows {...rows} />}
    </>
  );
}

export function Shifts({
  shifts,
  members,
}: {
  shifts: ListedShift[];
  members: RosterMember[];
}): ReactElement {
  const [openId, setOpenId] = useState<string>();
  const coming = shifts.filter(({ isOver }) => !isOver);
  const past = shifts.filter(({ isOver }) => isOver).reverse();
  const close = () => setOpenId(undefined);
  return (
    <Section
      label="Shifts"
      action={
        <Button
          label="New shift"
          variant="link"
          compact
          onPress={() => setOpenId("new")}
        />
      }
    >
      {coming.length ? (
        <ShiftRows shifts={coming.slice(0, FEW)} onOpen={setOpenId} />
      ) : (
        <Text tone="muted">
          Plan a shift, and volunteers are asked to sign up as they finish
          calling.
        </Text>
      )}
      <Folded
        noun="later shift"
        shifts={coming.slice(FEW)}
        onOpen={setOpenId}
      />
      <Folded noun="past shift" shifts={past} onOpen={setOpenId} />
      {openId === "new" ? (
        <ShiftForm onSaved={setOpenId} onClose={close} />
      ) : (
        openId && <ShiftSheet id={openId} members={members} onClose={close} />
      )}
    </Section>
  );
}
