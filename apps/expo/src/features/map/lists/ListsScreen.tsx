import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";

import {
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  ListRow,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { palette } from "~/styles";
import { savedWhen } from "./saved-when";

const RECORD_PAGES = [
  { title: "Kept columns", icon: "columns", path: "/voters/columns" },
  { title: "Likely duplicates", icon: "copy", path: "/voters/duplicates" },
  { title: "Inactive voters", icon: "user-x", path: "/voters/inactive" },
] as const;

export function ListsScreen(): ReactElement {
  const lists = useQuery(trpc.lists.list.queryOptions());
  return (
    <Screen
      title="Your lists"
      emphasis="lists"
      subtitle="Save a list once, then use it for calls, doors and donors."
      mainAction={{
        label: "New list",
        icon: "map",
        onPress: () => router.push("/map"),
      }}
    >
      <Row wrap>
        <Button
          label="Import voters"
          icon="upload"
          variant="secondary"
          compact
          onPress={() => router.navigate("/import")}
        />
        <Button
          label="Boundaries"
          icon="layers"
          variant="secondary"
          compact
          onPress={() => router.push("/layers")}
        />
      </Row>
      <QueryView query={lists}>
        {(data) => (
          <Column gap="sm">
            {data.lists.map((list) => (
              <Card
                key={list.id}
                onPress={() => router.push(`/lists/${list.id}`)}
              >
                <Row gap="md">
                  <Column fill gap="xs">
                    <Text variant="heading">{list.name}</Text>
                    <Text variant="small" tone="muted">
                      <Text variant="smallStrong">
                        {counted(list.count, "voter")}
                      </Text>{" "}
                      · {savedWhen(list)}
                    </Text>
                  </Column>
                  <Icon name="chevron-right" color={palette.muted} />
                </Row>
              </Card>
            ))}
            {data.lists.length === 0 && (
              <EmptyState
                icon="map"
                title="No lists yet"
                message="Choose New list, tap precincts on the map, narrow them by party or age, and save."
              />
            )}
          </Column>
        )}
      </QueryView>
      <Section label="Voter records">
        <Card rows>
          {RECORD_PAGES.map(({ path, ...row }, at) => (
            <ListRow
              key={path}
              {...row}
              divider={at < RECORD_PAGES.length - 1}
              onPress={() => router.push(path)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
