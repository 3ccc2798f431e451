import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import type { TurfSummary } from "@field/validators/doors/turfs";

import { Banner, Button, Sheet } from "~/components/ui";
import { MemberPicker, useAssigneeEdit } from "~/features/team/assignments";
import { errorMessage, trpc } from "~/lib/api";
import { refreshTurfs } from "../refresh-turfs";

export function AssignSheet({
  turf,
  onClose,
}: {
  turf: TurfSummary;
  onClose: () => void;
}): ReactElement {
  const { picker, change } = useAssigneeEdit(
    turf.assignees.map(({ id }) => id),
  );
  const update = useMutation(
    trpc.turfs.update.mutationOptions({
      onSuccess: () => refreshTurfs().then(onClose),
    }),
  );
  return (
    <Sheet
      title="Assign volunteers"
      subtitle={
        turf.status === "draft"
          ? "They are notified when you dispatch."
          : "Anyone you add is notified now."
      }
      onClose={onClose}
      footer={
        <>
          {update.error && (
            <Banner tone="error" message={errorMessage(update.error)} />
          )}
          <Button
            label="Save"
            busy={update.isPending}
            onPress={() => update.mutate({ id: turf.id, ...change })}
          />
        </>
      }
    >
      <MemberPicker label="Volunteers" {...picker} />
    </Sheet>
  );
}
