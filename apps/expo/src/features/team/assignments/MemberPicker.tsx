// Chooses members of the campaign. A large team gets a search box.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import { plural, t } from "@field/rules/platform/translate";

import {
  Button,
  CheckRow,
  Column,
  QueryView,
  Row,
  SearchField,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import type { RouterOutputs } from "~/lib/api";

type Member = RouterOutputs["members"]["list"]["members"][number];

const ROWS_SHOWN = 12;

interface MemberPickerProps {
  label: string;
  /** Member ids. */
  value: readonly string[];
  onChange: (memberIds: string[]) => void;
  /** At most one member. */
  single?: boolean;
  /** Why a member is included whatever is chosen here, if they are. */
  alwaysIncluded?: (member: Member) => string | undefined;
}

export function MemberPicker(props: MemberPickerProps): ReactElement {
  const query = useQuery(trpc.members.list.queryOptions());
  return (
    <QueryView query={query}>
      {({ members }) => <MemberRows {...props} members={members} />}
    </QueryView>
  );
}

function MemberRows({
  label,
  value,
  onChange,
  single,
  alwaysIncluded,
  members,
}: MemberPickerProps & { members: Member[] }): ReactElement {
  const [search, setSearch] = useState("");
  const [limit, setLimit] = useState(ROWS_SHOWN);
  const given = new Set(value);
  // Anyone who has since left the campaign drops out with the next change.
  const chosen = members.map(({ id }) => id).filter((id) => given.has(id));
  const matching = members.filter(({ displayName }) =>
    displayName.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const isChecked = (member: Member) =>
    given.has(member.id) || Boolean(alwaysIncluded?.(member));
  const add = (ids: string[]) =>
    onChange(single ? ids : [...new Set([...chosen, ...ids])]);
  const drop = (ids: string[]) =>
    onChange(chosen.filter((id) => !ids.includes(id)));
  const matchingIds = matching.map(({ id }) => id);
  const allChecked = matching.every(isChecked);
  return (
    <Column gap="xs">
      {members.length > ROWS_SHOWN && (
        <SearchField
          label={t("Search members")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {!single && (
        <Row spread wrap>
          <Text variant="small" tone="muted">
            {plural(
              members.length,
              "{total} of # member",
              "{total} of # members",
              { total: members.filter(isChecked).length },
            )}
          </Text>
          <Button
            compact
            variant="link"
            label={allChecked ? t("Choose none") : t("Choose all")}
            onPress={() => (allChecked ? drop : add)(matchingIds)}
          />
        </Row>
      )}
      <View role={single ? "radiogroup" : "group"} aria-label={label}>
        {matching.slice(0, limit).map((member) => {
          const reason = alwaysIncluded?.(member);
          return (
            <CheckRow
              key={member.id}
              role={single ? "radio" : "checkbox"}
              label={member.displayName}
              hint={reason}
              disabled={Boolean(reason)}
              checked={isChecked(member)}
              onChange={(checked) => (checked ? add : drop)([member.id])}
            />
          );
        })}
      </View>
      {matching.length === 0 && (
        <Text tone="muted">{t("Nobody has that name.")}</Text>
      )}
      {matching.length > limit && (
        <Button
          compact
          variant="link"
          label={t("Show more members")}
          onPress={() => setLimit(limit * 4)}
        />
      )}
    </Column>
  );
}
