// A calling sitting: the tally, the last result, and the call on screen or why there is none.
import type { ReactElement } from "react";
import { useState } from "react";

import { Banner, IconButton, Screen, useIsWide } from "~/components/ui";
import { isComputer } from "~/platform/shortcuts";
import { callView } from "./call-view";
import { NarrowCall } from "./call/NarrowCall";
import { WideCall } from "./call/WideCall";
import { LastResult } from "./LastResult";
import { NoCalls } from "./NoCalls";
import { RecentCallsSheet } from "./RecentCallsSheet";
import { undoLast } from "./session/finish-call";
import { useNow } from "./session/use-now";
import { useSitting } from "./session/use-sitting";
import { useTally } from "./session/use-tally";
import { ShortcutsSheet } from "./ShortcutsSheet";
import { TallyBar } from "./TallyBar";
import { useShortcuts } from "./use-shortcuts";

export function SittingScreen({
  assignmentId,
}: {
  assignmentId: string;
}): ReactElement {
  const [state, store] = useSitting(assignmentId);
  const { sitting, notice, failure } = state;
  const now = useNow(sitting.clockOffsetMs);
  const tally = useTally(assignmentId);
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<"recent" | "shortcuts" | null>(null);
  const view = callView(store, state, now);
  useShortcuts(state.isOpen, {
    u: () => undoLast(store),
    r: () => setSheet("recent"),
    "?": () => setSheet("shortcuts"),
  });

  const header = {
    back: true,
    compact: true,
    title: sitting.name || "Phone bank",
    actions: !failure?.isFinal && (
      <>
        {isWide && isComputer() && (
          <IconButton
            icon="command"
            label="Keyboard shortcuts"
            onPress={() => setSheet("shortcuts")}
          />
        )}
        <IconButton
          icon="clock"
          label="Recent calls"
          onPress={() => setSheet("recent")}
        />
      </>
    ),
  };
  const top = !failure?.isFinal && (
    <>
      <TallyBar tally={tally} />
      <LastResult store={store} sitting={sitting} now={now} />
    </>
  );
  const alert = notice && (
    <Banner {...notice} onDismiss={() => store.setState({ notice: null })} />
  );
  const Layout = isWide ? WideCall : NarrowCall;
  return (
    <>
      {view ? (
        <Layout view={view} header={header} top={top} alert={alert} />
      ) : (
        <Screen {...header}>
          {top}
          {alert}
          <NoCalls store={store} state={state} now={now} />
        </Screen>
      )}
      {sheet === "recent" && (
        <RecentCallsSheet
          store={store}
          state={state}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "shortcuts" && (
        <ShortcutsSheet onClose={() => setSheet(null)} />
      )}
    </>
  );
}
