import { useState } from "react";
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import type { SavedListDetail } from "@field/validators/map/lists";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import {
  Card,
  Column,
  confirm,
  goBack,
  ListRow,
  Loading,
  promptName,
  Section,
  toast,
  toastError,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { api, queryClient, trpc } from "~/lib/api";
import { saveDownload } from "~/platform/files";
import { space } from "~/styles";
import { TagSheet } from "../tags";
import { ListSentence } from "./ListSentence";
import { PastRefreshes } from "./PastRefreshes";
import { RefreshSheet } from "./RefreshSheet";

const WORK = [
  { title: "Start a phone bank", icon: "phone", path: "/calls/new" },
  { title: "Cut turfs for canvassing", icon: "map-pin", path: "/turfs/new" },
  { title: "Make a donor call list", icon: "heart", path: "/call-time/new" },
] as const;

function rename({ id, name }: SavedListDetail) {
  return promptName({
    title: "Rename list",
    label: "List name",
    initial: name,
    maxLength: MAP_LIMITS.nameLength,
    save: (next) =>
      api.lists.rename.mutate({ id, name: next }).then(refetchVoters),
  });
}

async function remove({ id, name }: SavedListDetail) {
  const agreed = await confirm({
    title: `Delete “${name}”?`,
    message:
      "Phone banks, turfs and call lists made from it carry on. No voter is deleted.",
    confirmLabel: "Delete",
    danger: true,
  });
  if (!agreed) return;
  await api.lists.remove.mutate({ id });
  await queryClient.invalidateQueries(trpc.lists.list.pathFilter());
  goBack("/lists");
  toast("List deleted.");
}

export function ListActions({ list }: { list: SavedListDetail }): ReactElement {
  const { id, name } = list;
  const [tagging, setTagging] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const download = useMutation({
    mutationFn: () =>
      saveDownload(
        `/lists/${id}/export`,
        `${name.replace(/[^\p{L}\d -]/gu, "").trim() || "list"}.csv`,
      ),
    onError: toastError,
  });
  const rows = { paddingVertical: space.xs, gap: 0 };
  return (
    <Column>
      {list.filters && <ListSentence id={id} filters={list.filters} />}
      <Section label="Put it to work">
        <Card style={rows}>
          {WORK.map(({ path, ...row }, at) => (
            <ListRow
              key={path}
              {...row}
              divider={at < WORK.length - 1}
              onPress={() => router.push(`${path}?listId=${id}`)}
            />
          ))}
        </Card>
      </Section>
      <Section label="Manage">
        <Card style={rows}>
          <ListRow
            title="Open on the map"
            icon="map"
            divider
            onPress={() => router.push(`/map?listId=${id}`)}
          />
          {list.filters && (
            <ListRow
              title="Refresh"
              subtitle="See who would come and go today"
              icon="refresh-cw"
              divider
              onPress={() => setRefreshing(true)}
            />
          )}
          <ListRow
            title="Tag everyone"
            icon="tag"
            divider
            onPress={() => setTagging(true)}
          />
          <ListRow
            title="Export CSV"
            icon="download"
            divider
            trailing={download.isPending && <Loading />}
            onPress={() => download.isPending || download.mutate()}
          />
          <ListRow
            title="Rename"
            icon="edit-2"
            divider
            onPress={() => rename(list)}
          />
          <ListRow
            title="Delete"
            icon="trash-2"
            onPress={() => remove(list).catch(toastError)}
          />
        </Card>
      </Section>
      <PastRefreshes listId={id} />
      {tagging && (
        <TagSheet
          title="Tag everyone on this list"
          whom={{ listId: id }}
          onClose={() => setTagging(false)}
        />
      )}
      {refreshing && (
        <RefreshSheet listId={id} onClose={() => setRefreshing(false)} />
      )}
    </Column>
  );
}
