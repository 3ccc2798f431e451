// The real screen and script with an invented voter. Its buttons reach no dialer, outbox or server.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { Redirect, useIsFocused } from "expo-router";
import { useStore } from "zustand";

import { t } from "@field/rules/platform/translate";
import type { ScriptContent } from "@field/validators/contacts/scripts";
import type { Call } from "@field/validators/phone/calling";
import { hasTrait } from "@field/validators/platform/outcomes";

import {
  Badge,
  Banner,
  Button,
  Card,
  EmptyState,
  goBack,
  QueryView,
  Screen,
  useIsWide,
} from "~/components/ui";
import type { Action } from "~/components/ui/Banner";
import { EXAMPLE_VOTER, scriptToPractice } from "~/features/contacts/scripts";
import { trpc } from "~/lib/api";
import type { CallView } from "./call-view";
import { callView } from "./call-view";
import { NarrowCall } from "./call/NarrowCall";
import { CallButton } from "./call/StepButtons";
import { WideCall } from "./call/WideCall";
import { checkDraft } from "./session/finish-call";
import { createSittingStore, editDraft } from "./session/sitting-store";
import { useNow } from "./session/use-sitting";
import { LAPSED } from "./sitting/holds";
import { NEW_SITTING } from "./sitting/sitting";

const PRACTICE = "practice";
const header = () => ({ back: true, compact: true, title: t("Practice call") });

const CALL: Call = {
  id: PRACTICE,
  phone: "+12025550100",
  voters: [
    {
      ...EXAMPLE_VOTER,
      id: PRACTICE,
      suffix: null,
      age: 47,
      party: null,
      history: [],
    },
  ],
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  language: "en",
  why: "",
  callBackAt: null,
  heldUntil: LAPSED,
  hoursEndAt: null,
};

function pointer({ call, result }: CallView): string {
  if (!call.draft)
    return t(
      "Tap Call. On a real call your own phone dials: turn on the speaker and come back here.",
    );
  if (!result.outcome)
    return t(
      "Alex picked up. Read the script aloud, and tap the answers that you hear.",
    );
  return hasTrait(result.outcome, "conversation")
    ? t(
        "A quality conversation is a two-way talk that gives us something to act on, even if they oppose us. Mark it, then tap Next.",
      )
    : t("Most calls end like this, and that's fine. Tap Next, or try Talked.");
}

interface PracticeProps {
  script: ScriptContent;
  briefing?: string;
  /** What follows it. */
  onward: Action;
}

function Practice({ script, briefing, onward }: PracticeProps): ReactElement {
  const [store] = useState(() =>
    createSittingStore(PRACTICE, {
      ...NEW_SITTING,
      scriptVersionId: PRACTICE,
      scripts: {
        [PRACTICE]: {
          ...script,
          id: PRACTICE,
          versionId: PRACTICE,
          version: 0,
        },
      },
      calls: [CALL],
    }),
  );
  const [isOver, setOver] = useState(false);
  const state = { ...useStore(store), isOpen: useIsFocused() };
  const view = callView(store, state, useNow(0), {
    call: () => editDraft(store),
    next: () => setOver(checkDraft(store)),
    skip: () => setOver(true),
    mayText: false,
  })!;
  const Layout = useIsWide() ? WideCall : NarrowCall;
  const again = () => {
    store.setState(store.getInitialState());
    setOver(false);
  };
  if (isOver)
    return (
      <Screen {...header()}>
        <EmptyState
          icon="check"
          title={t("That's all there is to it")}
          message={t(
            "Nothing was recorded. On a real call, Next saves the result and shows the next voter, and Undo takes it back.",
          )}
          action={onward}
        >
          <Button variant="link" label={t("Practice again")} onPress={again} />
        </EmptyState>
      </Screen>
    );
  return (
    <Layout
      view={view}
      header={header()}
      top={
        <Badge
          tone="caution"
          icon="info"
          label={t("Invented voter. Nothing is dialed or saved")}
        />
      }
      alert={<Banner message={pointer(view)} />}
      hint={
        briefing && !view.call.draft ? (
          <Banner title={t("Briefing")} message={briefing} />
        ) : null
      }
      dialCard={
        <Card>
          <CallButton view={view} />
        </Card>
      }
    />
  );
}

export function BankPractice({
  id,
  onStart,
}: {
  id: string;
  onStart: () => void;
}): ReactElement {
  const bank = useQuery(
    trpc.sitting.practice.queryOptions({ id }, { gcTime: 0 }),
  );
  if (bank.data)
    return (
      <Practice
        {...bank.data}
        onward={{ label: t("Start calling"), onPress: onStart }}
      />
    );
  return (
    <Screen {...header()}>
      <QueryView query={bank}>{() => null}</QueryView>
    </Screen>
  );
}

export function ScriptPractice(): ReactElement {
  const script = scriptToPractice();
  if (!script) return <Redirect href="/" />;
  return (
    <Practice
      script={script}
      onward={{
        label: t("Back to the script"),
        onPress: () => goBack("/scripts"),
      }}
    />
  );
}
