// Everyone on the team, by name.
import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import { formatPhone } from "@field/rules/platform/format-phone";
import { counted } from "@field/rules/platform/wording";
import { spacedCode } from "@field/rules/team/invite-code";
import { ROLE_WORDS } from "@field/rules/team/roles";
import {
  describeLanguages,
  emailOf,
  GROUP_RULES,
} from "@field/rules/team/roster-groups";
import type { RosterGroup } from "@field/validators/team/account-options";
import { ROSTER_GROUPS } from "@field/validators/team/account-options";
import type { ListedShift } from "@field/validators/team/shifts";

import { DownloadButton } from "~/components/DownloadButton";
import {
  Avatar,
  Badge,
  Button,
  Card,
  Chip,
  ChipRow,
  ListRow,
  Row,
  SearchField,
  Section,
  Text,
} from "~/components/ui";
import { formatAgo, formatCount } from "~/lib/format";
import { MemberSheet } from "./MemberSheet";
import { MessageSheet } from "./MessageSheet";
import { askBack } from "./prepared-messages";
import type { InviteList, RosterMember } from "./team-data";

const PAGE = 40;
const SEARCH_FROM = 8;

const dotted = (parts: unknown[]): string => parts.filter(Boolean).join(" · ");

function summarize(member: RosterMember): string {
  const { lastActiveAt, invite, work, mobile, shiftsKept, shiftsMissed } =
    member;
  const [only] = work;
  const assigned = work.length > 1 ? counted(work.length, "assignment") : only;
  const activity = dotted([
    `Active ${formatAgo(lastActiveAt)}`,
    assigned,
    invite && `Invite ${spacedCode(invite.code)}`,
  ]);
  const details = dotted([
    mobile ? formatPhone(mobile) : emailOf(member),
    describeLanguages(member),
    shiftsKept && `${counted(shiftsKept, "shift")} kept`,
    shiftsMissed && `${counted(shiftsMissed, "shift")} missed`,
  ]);
  return details ? `${activity}\n${details}` : activity;
}

function badgeFor({
  role,
  work,
  cameOnce,
}: RosterMember): ReactElement | undefined {
  if (role !== "volunteer")
    return <Badge label={ROLE_WORDS[role]} tone="link" />;
  if (cameOnce) return <Badge label="Came once" tone="caution" />;
  return work.length ? undefined : <Badge label="No work" tone="caution" />;
}

export function Roster({
  members,
  invites,
  shifts,
}: {
  members: RosterMember[];
  invites: InviteList;
  shifts: ListedShift[];
}): ReactElement {
  const [search, setSearch] = useState("");
  const [shown, setShown] = useState(PAGE);
  const [openId, setOpenId] = useState<string>();
  const [group, setGroup] = useState<RosterGroup>("everyone");
  const [recipients, setRecipients] = useState<RosterMember[]>();
  const inGroup = members.filter(GROUP_RULES[group].holds);
  const sought = search.trim().toLowerCase();
  const matching = inGroup.filter((member) =>
    dotted([
      member.displayName,
      member.email,
      member.contactEmail,
      member.mobile,
      describeLanguages(member),
    ])
      .toLowerCase()
      .includes(sought),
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
      <ChipRow label="Show">
        {ROSTER_GROUPS.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={GROUP_RULES[each].label}
            detail={formatCount(members.filter(GROUP_RULES[each].holds).length)}
            selected={each === group}
            onPress={() => setGroup(each)}
          />
        ))}
      </ChipRow>
      {inGroup.length > 0 && !sought && (
        <Row wrap>
          <Button
            label={`Message ${formatCount(inGroup.length)}`}
            icon="send"
            variant="secondary"
            compact
            onPress={() => setRecipients(inGroup)}
          />
          <DownloadButton
            label="Export"
            path={`/members/export?group=${group}`}
            fileName="Team.csv"
          />
        </Row>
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
            {sought ? "Nobody matches. Try part of a name." : "Nobody, so far."}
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
          onMessage={() => {
            setOpenId(undefined);
            setRecipients([opened]);
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {recipients && (
        <MessageSheet
          members={recipients}
          prepare={() => askBack(shifts)}
          onClose={() => setRecipients(undefined)}
        />
      )}
    </Section>
  );
}
