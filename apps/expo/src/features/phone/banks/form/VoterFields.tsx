// Which of a list's voters a phone bank calls.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { LEAVE_OUT_WORDS } from "@field/rules/phone/queue-wording";
import type { ListPreview } from "@field/validators/phone/banks";
import { LEAVE_OUT_GROUPS } from "@field/validators/phone/phone-options";
import type { LeaveOutGroup } from "@field/validators/phone/phone-options";

import { CheckRow, Column, Text, Toggle } from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import type { DraftProps } from "./BankFields";

export function LeaveOutChoices({
  counts,
  value,
  onChange,
}: {
  counts: ListPreview["groups"];
  value: LeaveOutGroup[];
  onChange: (groups: LeaveOutGroup[]) => void;
}): ReactElement {
  const groups = LEAVE_OUT_GROUPS.filter((group) => counts[group] > 0);
  if (!groups.length)
    return (
      <Text variant="small" tone="muted">
        None of them has been reached, has refused or is in another open phone
        bank.
      </Text>
    );
  return (
    <Column gap="none">
      {groups.map((group) => (
        <CheckRow
          key={group}
          label={`Leave out ${formatCount(counts[group])} ${LEAVE_OUT_WORDS[group]}`}
          checked={value.includes(group)}
          onChange={(isOut) =>
            onChange(
              isOut
                ? [...value, group]
                : value.filter((other) => other !== group),
            )
          }
        />
      ))}
    </Column>
  );
}

/** Shows nothing for a list that has no filters to follow. */
export function FollowToggle({
  listId,
  draft,
  onChange,
}: DraftProps & { listId: string }): ReactElement | null {
  const list = useQuery(
    trpc.lists.get.queryOptions({ id: listId, limit: 0 }),
  ).data;
  if (!list?.filters) return null;
  return (
    <Toggle
      label="Follow the list's filters"
      hint="Voters join and leave by themselves, as they start or stop matching."
      value={draft.followList}
      onChange={(followList) => onChange({ followList })}
    />
  );
}
