// One list's turfs, with who is left out of them.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { TurfSummary } from "@field/validators/doors/turfs";

import {
  Banner,
  Button,
  confirm,
  Row,
  Section,
  toast,
  useIsWide,
} from "~/components/ui";
import { errorMessage, errorStatus, trpc } from "~/lib/api";
import { CoverageNote } from "./CoverageNote";
import { refreshTurfs } from "./refresh-turfs";
import { TurfCard } from "./TurfCard";

const FIRST_TURFS = 30;
const TURFS_AT_ONCE = 120;

export function ListTurfs({
  listId,
  turfs,
}: {
  listId: string;
  turfs: TurfSummary[];
}): ReactElement {
  const isWide = useIsWide();
  const [shown, setShown] = useState(FIRST_TURFS);
  const coverage = useQuery(trpc.turfs.coverage.queryOptions({ listId }));
  const list = errorStatus(coverage.error) === 404 ? null : coverage.data;
  const drafts = turfs.filter(({ status }) => status === "draft").length;
  const dispatch = useMutation(
    trpc.turfs.dispatchAll.mutationOptions({
      onSuccess: ({ dispatched }) =>
        toast(`${counted(dispatched, "turf")} dispatched`),
      onSettled: refreshTurfs,
    }),
  );
  const dispatchAll = async () => {
    const agreed = await confirm({
      title: `Dispatch ${counted(drafts, "draft")}?`,
      message:
        "Their volunteers are notified. A turf with nobody yet waits for someone you assign or invite. Dispatched turfs cannot be deleted.",
      confirmLabel: "Dispatch",
    });
    if (agreed) dispatch.mutate({ listId });
  };
  return (
    <Section
      label={list === null ? "From a deleted list" : (list?.name ?? "List")}
    >
      <Row spread wrap>
        {list && <CoverageNote {...list} />}
        <Row wrap>
          {!!list?.inNoTurf && (
            <Button
              compact
              variant="secondary"
              label="Cut more"
              onPress={() => router.push(`/turfs/new?listId=${listId}`)}
            />
          )}
          {drafts > 1 && (
            <Button
              compact
              variant="secondary"
              label={`Dispatch ${counted(drafts, "draft")}`}
              busy={dispatch.isPending}
              onPress={dispatchAll}
            />
          )}
        </Row>
      </Row>
      {dispatch.error && (
        <Banner tone="error" message={errorMessage(dispatch.error)} />
      )}
      <View style={styles.grid}>
        {turfs.slice(0, shown).map((turf) => (
          <View key={turf.id} style={[styles.cell, isWide && styles.third]}>
            <TurfCard turf={turf} />
          </View>
        ))}
      </View>
      {turfs.length > shown && (
        <Button
          variant="link"
          label="Show more turfs"
          onPress={() => setShown(shown + TURFS_AT_ONCE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -6 },
  cell: { width: "100%", padding: 6 },
  third: { width: "33.33%" },
});
