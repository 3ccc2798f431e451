import type { ReactElement } from "react";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";

import {
  Column,
  PillSwitch,
  QueryView,
  Screen,
  useIsWide,
} from "~/components/ui";
import { VoterList } from "~/features/voters/records";
import { trpc } from "~/lib/api";
import { space } from "~/styles";
import { ListActions } from "./ListActions";
import { savedWhen } from "./saved-when";

const TABS = [
  { value: "actions", label: "Use this list" },
  { value: "voters", label: "Voters" },
] as const;

export function ListScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isWide = useIsWide();
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("actions");
  const query = useQuery(trpc.lists.get.queryOptions({ id, limit: 0 }));
  const subtitle =
    query.data &&
    `${counted(query.data.count, "voter")} · ${savedWhen(query.data)}`;
  return (
    <Screen
      compactOnPhone
      title={query.data?.name ?? "List"}
      subtitle={subtitle}
      back="/lists"
      width="wide"
      scroll={false}
    >
      <QueryView query={query}>
        {(list) => (
          <Column fill>
            {!isWide && (
              <PillSwitch
                label="Show"
                options={TABS}
                value={tab}
                onChange={setTab}
              />
            )}
            <View style={styles.panes}>
              {(isWide || tab === "actions") && (
                <ScrollView style={isWide && styles.actions}>
                  <ListActions list={list} />
                </ScrollView>
              )}
              {(isWide || tab === "voters") && (
                <VoterList search={{ filters: { inLists: [id] } }} />
              )}
            </View>
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: space.xl },
  actions: { flexGrow: 0, width: 400 },
});
