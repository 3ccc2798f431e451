// An invite with a chosen role, work and use limit.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import type { Role } from "@field/validators/platform/enums";
import {
  DEFAULT_INVITE_USES,
  INVITE_USES_MESSAGE,
  MAX_INVITE_USES,
} from "@field/validators/team/account-options";

import {
  Button,
  Field,
  FieldFrame,
  PillSwitch,
  Sheet,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import type { SharedInvite } from "../members/team-data";
import { TEAM_CHANGE } from "../members/team-data";
import { ROLE_OPTIONS, ROLE_POWERS } from "../members/team-words";
import { WorkChoice } from "./WorkChoice";

interface InviteOptionsProps {
  onCreated: (invite: SharedInvite) => void;
  onClose: () => void;
}

export function InviteOptionsSheet({
  onCreated,
  onClose,
}: InviteOptionsProps): ReactElement {
  const [role, setRole] = useState<Role>("volunteer");
  const [assignmentIds, setAssignmentIds] = useState<string[]>();
  const [limit, setLimit] = useState(String(DEFAULT_INVITE_USES));
  const [limitError, setLimitError] = useState<string>();
  const create = useMutation(
    trpc.invites.create.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: onCreated,
    }),
  );

  const submit = () => {
    if (role !== "volunteer") return create.mutate({ role, assignmentIds: [] });
    const maxUses = Number(limit.replaceAll(",", ""));
    const isValid =
      Number.isInteger(maxUses) && maxUses >= 1 && maxUses <= MAX_INVITE_USES;
    setLimitError(isValid ? undefined : INVITE_USES_MESSAGE);
    if (isValid) create.mutate({ role, assignmentIds, maxUses });
  };
  return (
    <Sheet
      title="New invite"
      onClose={onClose}
      footer={
        <Button
          label="Create invite"
          busy={create.isPending}
          onPress={submit}
        />
      }
    >
      <FieldFrame label="Role" hint={ROLE_POWERS[role]}>
        <PillSwitch
          label="Role"
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
        />
      </FieldFrame>
      {role === "volunteer" ? (
        <>
          <Field
            label="Use limit"
            hint="How many people can join with it."
            inputMode="numeric"
            value={limit}
            onChangeText={setLimit}
            error={limitError}
          />
          <WorkChoice
            label="Work on arrival"
            chosen={assignmentIds}
            onChange={setAssignmentIds}
          />
        </>
      ) : (
        <Text tone="muted">
          This invite works once. Send it only to the person it is for.
        </Text>
      )}
    </Sheet>
  );
}
