// Everyone on the team, by name.
import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import { spacedCode } from "@field/rules/team/invite-code";
import { ROLE_WORDS } from "@field/rules/team/roles";

import {
  Avatar,
  Badge,
  Button,
  Card,
  ListRow,
  SearchField,
  Section,
  Text,
} from "~/components/ui";
import { formatAgo } from "~/lib/format";
import { MemberSheet } from "./MemberSheet";
import type { InviteList, RosterMember } from "./team-data";

const PAGE = 40;
const SEARCH_FROM = 8;

function summarize({ lastActiveAt, invite, work }: RosterMember): string {
  const [only] = work;
  const assigned = work.length > 1 ? counted(work.length, "assignment") : only;
  return [
    `Active ${formatAgo(lastActiveAt)}`,
    assigned,
    invite && `Invite ${spacedCode(invite.code)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

function badgeFor({ role, work }: RosterMember): ReactElement | undefined {
  if (role !== "volunteer")
    return <Badge label={ROLE_WORDS[role]} tone="link" />;
  return work.length ? undefined : <Badge label="No work" tone="caution" />;
}

export function Roster({
  members,
  invites,
}: {
  members: RosterMember[];
  invites: InviteList;
}): ReactElement {
  const [search, setSearch] = useState("");
  const [shown, setShown] = useState(PAGE);
  const [openId, setOpenId] = useState<string>();
  const sought = search.trim().toLowerCase();
  const matching = members.filter(({ displayName, email }) =>
    `${displayName} ${email ?? ""}`.toLowerCase().includes(sought),
  );
  const opened = members.find(({ id }) => id === openId);
  return (
    <Section
      label={counted(members.length, "member")}
      action={
        <Button
          label="Voids"
          variant="link"
          compact
          onPress={() => router.push("/voids")}
        />
      }
    >
      {(members.length >= SEARCH_FROM || search !== "") && (
        <SearchField
          label="Search the team"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Card rows>
        {matching.slice(0, shown).map((member, index, { length }) => (
          <ListRow
            key={member.id}
            testID="member"
            title={member.displayName}
            subtitle={summarize(member)}
            leading={
              <Avatar name={member.displayName} photoUrl={member.photoUrl} />
            }
            trailing={badgeFor(member)}
            divider={index < length - 1}
            onPress={() => setOpenId(member.id)}
          />
        ))}
        {matching.length === 0 && (
          <Text tone="muted" style={{ paddingVertical: 12 }}>
            Nobody matches. Try part of a name.
          </Text>
        )}
      </Card>
      {matching.length > shown && (
        <Button
          label="Show more"
          variant="secondary"
          compact
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {opened && (
        <MemberSheet
          member={opened}
          invites={invites}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}
