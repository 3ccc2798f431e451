// Volunteers who seem to have joined twice, for the organizer to merge or tell apart.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import type { Twins } from "@field/validators/team/accounts";

import {
  Button,
  Card,
  Column,
  confirm,
  ListRow,
  Row,
  Section,
  Text,
  toast,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatAgo, formatDateTime } from "~/lib/format";
import type { RosterMember } from "./team-data";
import { TEAM_CHANGE } from "./team-data";

const AT_A_TIME = 3;

const SHARED: Record<Twins["shared"], string> = {
  mobile: "The same mobile number",
  email: "The same email",
  name: "The same name",
};

interface PairProps {
  kept: RosterMember;
  twin: RosterMember;
  shared: Twins["shared"];
}

function Pair({ kept, twin, shared }: PairProps): ReactElement {
  const pair = { id: kept.id, twinId: twin.id };
  const apart = useMutation(
    trpc.members.tellApart.mutationOptions(TEAM_CHANGE),
  );
  const merge = useMutation(
    trpc.members.merge.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: () => toast("Merged"),
    }),
  );
  const askToMerge = async () => {
    const agreed = await confirm({
      title: `Merge into one ${kept.displayName}?`,
      message: `Ask them first, since anyone can type a name or a number. The one who joined ${formatDateTime(kept.joinedAt)} gets all the history and work. The other's phone is signed out, and can upload nothing more. This cannot be undone.`,
      confirmLabel: "Merge for good",
      danger: true,
    });
    if (agreed) merge.mutate(pair);
  };
  return (
    <Card>
      <Column gap="none">
        <Text variant="small" tone="caution">
          {SHARED[shared]}
        </Text>
        {[twin, kept].map(
          ({ id, displayName, joinedAt, lastActiveAt, calls, doors }) => (
            <ListRow
              key={id}
              title={displayName}
              subtitle={`Joined ${formatDateTime(joinedAt)} · ${counted(calls + doors, "result")} · Active ${formatAgo(lastActiveAt)}`}
            />
          ),
        )}
      </Column>
      <Row wrap>
        <Button
          label="Merge"
          variant="secondary"
          compact
          busy={merge.isPending}
          onPress={askToMerge}
        />
        <Button
          label="Two people"
          variant="link"
          compact
          busy={apart.isPending}
          onPress={() => apart.mutate(pair)}
        />
      </Row>
    </Card>
  );
}

export function LikelyTwins({
  twins,
  members,
}: {
  twins: Twins[];
  members: RosterMember[];
}): ReactElement | null {
  if (!twins.length) return null;
  const byId = new Map(members.map((member) => [member.id, member]));
  return (
    <Section label={`${twins.length} may have joined twice`}>
      {twins.slice(0, AT_A_TIME).map(({ id, twinId, shared }) => (
        <Pair
          key={twinId}
          kept={byId.get(id)!}
          twin={byId.get(twinId)!}
          shared={shared}
        />
      ))}
    </Section>
  );
}
