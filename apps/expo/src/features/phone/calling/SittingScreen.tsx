// A caller's time at a phone bank: the tally, the last result, and the call on screen or why there is none.
import type { ReactElement } from "react";
import { useState } from "react";

import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";

import {
  Banner,
  confirm,
  IconButton,
  Screen,
  Sheet,
  Text,
  useIsWide,
} from "~/components/ui";
import { isComputer } from "~/platform/shortcuts";
import { CallerFloor, HandButton } from "../floor/CallerFloor";
import type { CallActions, CallView } from "./call-view";
import { callView } from "./call-view";
import { DialCard } from "./call/DialCard";
import { FirstCallHint } from "./call/FirstCallHint";
import { NarrowCall } from "./call/NarrowCall";
import { WideCall } from "./call/WideCall";
import { LastResult } from "./LastResult";
import { NoCalls } from "./NoCalls";
import { PairingSheet } from "./PairingSheet";
import { RecentCallsSheet } from "./RecentCallsSheet";
import { saveAndNext, skip, undoLast } from "./session/finish-call";
import { placeCall } from "./session/place-call";
import { changeSitting } from "./session/sitting-store";
import { usePairing } from "./session/use-pairing";
import { useNow, useSitting, useTally } from "./session/use-sitting";
import { ShortcutsSheet } from "./ShortcutsSheet";
import { callerActivity } from "./sitting/draft";
import { REFUSAL_WORDS } from "./sitting/wording";
import { TallyBar } from "./TallyBar";
import { useShortcuts } from "./use-shortcuts";

const ACTIONS: CallActions = {
  call: placeCall,
  next: saveAndNext,
  skip,
  mayText: true,
};

const unsavedCall = () => ({
  title: t("This call isn't saved yet"),
  message: t("If you finish now, it waits on this device and does not count."),
  confirmLabel: t("Finish anyway"),
  cancelLabel: t("Back to the call"),
});

function Withdrawal({
  view: { call, voter, refusal },
}: {
  view: CallView;
}): ReactElement | null {
  if (!refusal) return null;
  const why = t(REFUSAL_WORDS[refusal]);
  if (call.draft)
    return (
      <Banner
        tone="caution"
        message={t("{why} You can still save this call.", { why })}
      />
    );
  return (
    <Banner
      tone="caution"
      title={t("Don't call {voter}", { voter: fullName(voter) })}
      message={t(
        "{why} If you already dialed, log the result. Otherwise, skip.",
        { why },
      )}
    />
  );
}

export function SittingScreen({
  assignmentId,
  onFinish,
}: {
  assignmentId: string;
  onFinish: () => void;
}): ReactElement {
  const [state, store] = useSitting(assignmentId);
  const { sitting, notice, failure } = state;
  const { briefing } = sitting;
  const now = useNow(sitting.clockOffsetMs);
  const tally = useTally(state);
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<"recent" | "shortcuts" | "briefing">();
  const close = () => setSheet(undefined);
  const [loggedBefore] = useState(sitting.log[0]?.loggedAt);
  const view = callView(store, state, now, ACTIONS);
  const pairing = usePairing(store, view, now);
  useShortcuts(state.isOpen, {
    u: () => undoLast(store),
    r: () => setSheet("recent"),
    "?": () => setSheet("shortcuts"),
  });

  const finish = async () => {
    if (!view?.call.draft || (await confirm(unsavedCall()))) onFinish();
  };

  const header = {
    back: sitting.log[0]?.loggedAt === loggedBefore || finish,
    compact: true,
    title: sitting.name || t("Phone bank"),
    actions: !failure?.isFinal && (
      <>
        {isWide && isComputer() && (
          <IconButton
            icon="command"
            label={t("Keyboard shortcuts")}
            onPress={() => setSheet("shortcuts")}
          />
        )}
        {briefing !== "" && (
          <IconButton
            icon="info"
            label={t("Briefing")}
            onPress={() => setSheet("briefing")}
          />
        )}
        <HandButton id={assignmentId} />
        <IconButton
          icon="clock"
          label={t("Recent calls")}
          onPress={() => setSheet("recent")}
        />
      </>
    ),
  };
  const top = !failure?.isFinal && (
    <>
      <TallyBar tally={tally} onFinish={finish} />
      <LastResult store={store} sitting={sitting} now={now} />
    </>
  );
  const alert = (
    <>
      {!failure?.isFinal && (
        <CallerFloor
          id={assignmentId}
          callId={view?.call.reopened ? null : view?.call.id}
          activity={callerActivity(view?.call)}
        />
      )}
      {view && <Withdrawal view={view} />}
      {notice && (
        <Banner
          {...notice}
          onDismiss={() => store.setState({ notice: null })}
        />
      )}
    </>
  );
  const hint = view && !view.call.draft && (
    <>
      {briefing !== "" && briefing !== sitting.briefingRead && (
        <Banner
          title={t("Briefing")}
          message={briefing}
          onDismiss={() =>
            changeSitting(store, (latest) => ({
              ...latest,
              briefingRead: briefing,
            }))
          }
        />
      )}
      <FirstCallHint view={view} />
    </>
  );
  const Layout = isWide ? WideCall : NarrowCall;
  return (
    <>
      {view ? (
        <Layout
          view={view}
          header={header}
          top={top}
          alert={alert}
          hint={hint}
          dialCard={<DialCard view={view} pairing={pairing} />}
        />
      ) : (
        <Screen {...header}>
          {top}
          {alert}
          <NoCalls store={store} state={state} now={now} onFinish={onFinish} />
        </Screen>
      )}
      {sheet === "recent" && (
        <RecentCallsSheet store={store} state={state} onClose={close} />
      )}
      {sheet === "shortcuts" && <ShortcutsSheet onClose={close} />}
      {sheet === "briefing" && (
        <Sheet title={t("Briefing")} onClose={close}>
          <Text selectable>{briefing}</Text>
        </Sheet>
      )}
      {pairing.link && (
        <PairingSheet link={pairing.link} onClose={pairing.end} />
      )}
    </>
  );
}
