// The caller's own calls, found by name or last digits when someone rings back.
import type { ReactElement } from "react";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";

import { Banner, Loading, SearchField, Sheet, Text } from "~/components/ui";
import { useCaptures } from "~/features/platform/outbox";
import { trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";
import { space } from "~/styles";
import { RecentCallRow } from "./RecentCallRow";
import { correct, logRingBack } from "./session/finish-call";
import type { SittingState, SittingStore } from "./session/sitting-store";
import { recentCalls } from "./sitting/recent-calls";
import type { LoggedCall } from "./sitting/sitting";

const SEARCH_LENGTH = 100;

interface RecentCallsSheetProps {
  store: SittingStore;
  state: SittingState;
  onClose: () => void;
}

export function RecentCallsSheet({
  store,
  state: { assignmentId, sitting },
  onClose,
}: RecentCallsSheetProps): ReactElement {
  const [search, setSearch] = useState("");
  const older = useQuery(
    trpc.phone.recent.queryOptions(
      { id: assignmentId, search: useSettled(search) },
      { placeholderData: keepPreviousData, gcTime: 0 },
    ),
  );
  const captures = useCaptures("attempt").map(({ payload }) => payload);
  const calls = recentCalls(sitting, older.data?.calls ?? [], captures, search);
  const reopen =
    (action: typeof correct | typeof logRingBack, call: LoggedCall) => () => {
      onClose();
      return action(store, call);
    };
  return (
    <Sheet
      title={t("Recent calls")}
      subtitle={t("Did someone call you back? Find them here.")}
      onClose={onClose}
      scroll={false}
    >
      <SearchField
        label={t("Name or last digits")}
        value={search}
        onChangeText={setSearch}
        maxLength={SEARCH_LENGTH}
      />
      {older.isError && (
        <Banner
          tone="caution"
          message={t(
            "Can't reach the server, so only the calls on this device are shown.",
          )}
        />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {calls.map((call) => (
          <RecentCallRow
            key={call.draft.results[0]?.id}
            call={call}
            onRingBack={reopen(logRingBack, call)}
            onCorrect={reopen(correct, call)}
          />
        ))}
        {calls.length === 0 &&
          (older.isPending ? (
            <Loading />
          ) : (
            <Text tone="muted">
              {search
                ? t("None of your calls match that.")
                : t("Calls that you log will appear here.")}
            </Text>
          ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
