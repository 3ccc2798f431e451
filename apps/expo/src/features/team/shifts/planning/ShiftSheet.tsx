// One shift: who signed up and who came, its link, and changes to it.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import type { ShiftDetail } from "@field/validators/team/shifts";

import { DownloadButton } from "~/components/DownloadButton";
import {
  Badge,
  Banner,
  Button,
  Column,
  confirm,
  FieldFrame,
  ListRow,
  QueryView,
  Row,
  Sheet,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatSpan } from "~/lib/format";
import { following } from "~/lib/use-live";
import { MessageSheet } from "../../members/MessageSheet";
import { remindOf } from "../../members/prepared-messages";
import { ShareCode } from "../../members/ShareCode";
import type { RosterMember } from "../../members/team-data";
import { TEAM_CHANGE } from "../../members/team-data";
import { STATUS_WORDS } from "../../members/team-words";
import { ShiftForm } from "./ShiftForm";

function People({ people, isOver }: ShiftDetail): ReactElement {
  return (
    <FieldFrame label={counted(people.length, "person", "people")}>
      <Column gap="none">
        {people.map(({ memberId, displayName, signedUp, came }) => (
          <ListRow
            key={memberId}
            testID="attendee"
            title={displayName}
            subtitle={signedUp ? null : "Had not signed up"}
            trailing={
              came ? (
                <Badge label="Came" icon="check" tone="good" />
              ) : isOver ? (
                <Badge label="Missed" tone="caution" />
              ) : (
                <Badge label="Signed up" />
              )
            }
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

function ShiftLink({ invite, reach }: ShiftDetail): ReactElement {
  if (invite.status !== "open")
    return (
      <Banner
        tone="caution"
        title={`Link: ${STATUS_WORDS[invite.status]}`}
        message="Members can still sign up in the app. For newcomers, make a new shift."
      />
    );
  return (
    <>
      <ShareCode invite={invite} reach={reach} />
      <Text variant="small" tone="muted">
        Weekly repeats share this link, which signs people up for the next of
        them.
      </Text>
    </>
  );
}

function CancelButtons({
  shift: { id, laterWeeks },
  onCanceled,
}: {
  shift: ShiftDetail;
  onCanceled: () => void;
}): ReactElement {
  const cancel = useMutation(
    trpc.shifts.cancel.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: onCanceled,
    }),
  );
  const button = (label: string, alsoLater: boolean): ReactElement => (
    <Button
      label={label}
      variant="danger"
      compact
      disabled={cancel.isPending}
      onPress={async () => {
        const agreed = await confirm({
          title: `${label}?`,
          message: "Those who signed up are told. This cannot be undone.",
          confirmLabel: "Yes, cancel",
          cancelLabel: "Keep",
          danger: true,
        });
        if (agreed) cancel.mutate({ id, laterWeeks: alsoLater });
      }}
    />
  );
  return (
    <>
      {button("Cancel this shift", false)}
      {laterWeeks > 0 &&
        button(`Cancel it and ${counted(laterWeeks, "later week")}`, true)}
    </>
  );
}

interface ShiftSheetProps {
  id: string;
  members: RosterMember[];
  onClose: () => void;
}

export function ShiftSheet({
  id,
  members,
  onClose,
}: ShiftSheetProps): ReactElement {
  const [task, setTask] = useState<"edit" | "remind">();
  const query = useQuery(
    trpc.shifts.get.queryOptions(
      { id },
      following("shifts", "attempts", "signatures"),
    ),
  );
  const { data } = query;
  const back = () => setTask(undefined);
  if (data && task === "edit")
    return <ShiftForm shift={data} onSaved={back} onClose={back} />;
  const awaited = members.filter((member) =>
    data?.people.some(({ memberId, came }) => memberId === member.id && !came),
  );
  if (data && task === "remind")
    return (
      <MessageSheet
        members={awaited}
        prepare={() => remindOf({ ...data, url: data.invite.url })}
        onClose={back}
      />
    );
  return (
    <Sheet
      title={data?.name ?? "Shift"}
      subtitle={data && `${formatSpan(data)}\n${data.place ?? "From home"}`}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(shift) =>
          shift.isOver ? (
            <People {...shift} />
          ) : (
            <>
              <FieldFrame label="Work">
                <Text tone={shift.work.length ? undefined : "caution"}>
                  {shift.work.join(", ") ||
                    "None is open. Edit the shift to choose some."}
                </Text>
              </FieldFrame>
              {shift.people.length > 0 && <People {...shift} />}
              <Row wrap>
                <Button
                  label="Edit"
                  icon="edit-2"
                  variant="secondary"
                  compact
                  onPress={() => setTask("edit")}
                />
                {awaited.length > 0 && (
                  <Button
                    label="Remind"
                    icon="send"
                    variant="secondary"
                    compact
                    onPress={() => setTask("remind")}
                  />
                )}
                <DownloadButton
                  label="Add to calendar"
                  path={`/shifts/${id}/calendar`}
                  fileName={`${shift.name}.ics`}
                />
              </Row>
              <ShiftLink {...shift} />
              <CancelButtons shift={shift} onCanceled={onClose} />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
