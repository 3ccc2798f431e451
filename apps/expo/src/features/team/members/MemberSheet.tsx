// One member: what they have done, their role, a return code, and removal.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { formatPhone } from "@field/rules/platform/format-phone";
import { spacedCode } from "@field/rules/team/invite-code";
import { describeLanguages, emailOf } from "@field/rules/team/roster-groups";

import {
  Button,
  FieldFrame,
  PillSwitch,
  Row,
  Sheet,
  Stat,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatAgo, formatDate } from "~/lib/format";
import { ShareCode } from "./ShareCode";
import type { InviteList, RosterMember } from "./team-data";
import { TEAM_CHANGE } from "./team-data";
import { ROLE_OPTIONS, ROLE_POWERS } from "./team-words";
import { useMemberActions } from "./use-member-actions";

interface MemberSheetProps {
  member: RosterMember;
  invites: InviteList;
  onMessage: () => void;
  onClose: () => void;
}

export function MemberSheet({
  member,
  invites,
  onMessage,
  onClose,
}: MemberSheetProps): ReactElement {
  const { id, displayName, role, invite, work } = member;
  const actions = useMemberActions(member, invites, onClose);
  const returnCode = useMutation(
    trpc.invites.returnCode.mutationOptions(TEAM_CHANGE),
  );

  if (returnCode.data)
    return (
      <Sheet
        title="Return code"
        subtitle={`For ${displayName} only`}
        onClose={onClose}
      >
        <Text>
          It works once, under Join with code, and moves their place and history
          to the phone that uses it.
        </Text>
        <ShareCode invite={returnCode.data} reach={invites.reach} />
      </Sheet>
    );
  return (
    <Sheet
      title={displayName}
      subtitle={emailOf(member) ?? "No email added"}
      onClose={onClose}
    >
      <Row wrap gap="md">
        <Stat value={member.calls} label="calls" />
        <Stat value={member.doors} label="doors" />
        <Stat value={formatAgo(member.lastActiveAt)} label="last active" />
      </Row>
      <FieldFrame label="Shifts">
        <Text>
          {member.shiftsKept} kept, {member.shiftsMissed} missed,{" "}
          {member.shiftsAhead} ahead
        </Text>
      </FieldFrame>
      {member.mobile && (
        <FieldFrame label="Mobile">
          <Text selectable>{formatPhone(member.mobile)}</Text>
        </FieldFrame>
      )}
      {member.languages.length > 0 && (
        <FieldFrame label="Speaks">
          <Text>{describeLanguages(member)}</Text>
        </FieldFrame>
      )}
      <FieldFrame label="Joined">
        <Text>
          {formatDate(member.joinedAt)}
          {invite && `, with invite ${spacedCode(invite.code)}`}
        </Text>
      </FieldFrame>
      {(role === "volunteer" || work.length > 0) && (
        <FieldFrame label="Work">
          <Text>
            {work.length
              ? work.join(", ")
              : "None yet. Add them to a phone bank, turf or petition."}
          </Text>
        </FieldFrame>
      )}
      <FieldFrame label="Role" hint={ROLE_POWERS[role]}>
        <PillSwitch
          label="Role"
          options={ROLE_OPTIONS}
          value={role}
          onChange={actions.changeRole}
        />
      </FieldFrame>
      {(member.mobile ?? emailOf(member)) && (
        <Button
          label="Message them"
          icon="send"
          variant="secondary"
          compact
          onPress={onMessage}
        />
      )}
      {member.codeOnly && (
        <Button
          label="New phone? Make a return code"
          icon="smartphone"
          variant="secondary"
          compact
          busy={returnCode.isPending}
          onPress={() => returnCode.mutate({ id })}
        />
      )}
      <Button
        label="Void their results"
        icon="slash"
        variant="secondary"
        compact
        onPress={actions.openVoid}
      />
      <Button
        label="Remove from team"
        variant="danger"
        compact
        busy={actions.isRemoving}
        onPress={actions.remove}
      />
    </Sheet>
  );
}
