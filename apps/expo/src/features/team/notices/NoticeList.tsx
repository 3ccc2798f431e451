// The member's notices, each opening what it is about.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { fromServer, t } from "@field/rules/platform/translate";

import {
  Card,
  IconButton,
  ListRow,
  Section,
  toastError,
} from "~/components/ui";
import { queryClient, trpc } from "~/lib/api";
import { formatAgo } from "~/lib/format";
import { space } from "~/styles";

const SHOWN = 3;

export function NoticeList(): ReactElement | null {
  const notices =
    useQuery(trpc.notices.list.queryOptions()).data?.notices.slice(0, SHOWN) ??
    [];
  const dismiss = useMutation(
    trpc.notices.dismiss.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.notices.pathFilter()),
      onError: toastError,
    }),
  );
  if (notices.length === 0) return null;
  return (
    <Section label={t("Notices")}>
      <Card rows style={styles.card}>
        {notices.map(({ id, text, path, createdAt }, place) => (
          <ListRow
            key={id}
            icon="bell"
            title={fromServer(text)}
            subtitle={formatAgo(createdAt)}
            divider={place < notices.length - 1}
            onPress={() => router.navigate(path)}
            trailing={
              <IconButton
                icon="x"
                label={t("Dismiss notice")}
                variant="plain"
                onPress={() => dismiss.mutate({ id })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: space.xs },
});
