// An admin's two choices for a follow-up: who, and by when.
import type { ReactElement } from "react";
import { useState } from "react";

import { fullName } from "@field/rules/platform/name-case";

import { Button, Chip, ChipRow, Sheet } from "~/components/ui";
import { MemberPicker } from "~/features/team/assignments";
import { daysFromToday, formatDate } from "~/lib/format";
import { dueWords } from "./due-dates";
import type { FollowUp } from "./use-follow-up";
import { useFollowUp } from "./use-follow-up";

const DAYS_OFFERED = 35;

export function OwnerAndDate({
  followUp,
}: {
  followUp: FollowUp;
}): ReactElement {
  const { id, ownerId, ownerName, dueOn } = followUp;
  const { save } = useFollowUp();
  const [choosing, setChoosing] = useState<"owner" | "date">();
  const close = () => setChoosing(undefined);
  const sheet = { subtitle: fullName(followUp), onClose: close };
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={ownerName ? "user" : "user-plus"}
        label={ownerName ?? "Assign"}
        aria-label={ownerName ? `Owner: ${ownerName}` : undefined}
        onPress={() => setChoosing("owner")}
      />
      <Button
        compact
        variant="secondary"
        icon="calendar"
        label={dueWords(followUp)}
        onPress={() => setChoosing("date")}
      />
      {choosing === "owner" && (
        <Sheet title="Who follows up?" {...sheet}>
          <MemberPicker
            single
            label="Owner"
            value={ownerId ? [ownerId] : []}
            onChange={(chosen) => {
              save({ id, ownerId: chosen[0] ?? null });
              close();
            }}
          />
        </Sheet>
      )}
      {choosing === "date" && (
        <Sheet title="By when?" {...sheet}>
          <ChipRow label="Due date">
            {Array.from({ length: DAYS_OFFERED }, (_, days) =>
              daysFromToday(days),
            ).map((date, days) => (
              <Chip
                key={date}
                role="radio"
                label={["Today", "Tomorrow"][days] ?? formatDate(date)}
                selected={date === dueOn}
                onPress={() => {
                  save({ id, dueOn: date });
                  close();
                }}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}
