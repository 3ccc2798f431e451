// A chat that reads the campaign's figures and writes drafts.
import type { ReactElement } from "react";
import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { turfQuestion } from "@field/rules/assistant/assistant-request";
import { t } from "@field/rules/platform/translate";

import { Column, QueryView, Screen, Text, useIsWide } from "~/components/ui";
import { trpc } from "~/lib/api";
import { Composer } from "./Composer";
import { Suggestions } from "./Suggestions";
import { Transcript } from "./Transcript";
import { TurfSheet } from "./TurfSheet";
import { useAsking } from "./use-asking";

/** Calls back once with the name of the turf in `/assistant?turfId=`. */
function useLinkedTurf(onTurf: (name: string) => void): void {
  const { turfId } = useLocalSearchParams<{ turfId?: string }>();
  const { data } = useQuery(
    trpc.assistant.turfs.queryOptions(undefined, {
      enabled: Boolean(turfId),
      staleTime: 0,
    }),
  );
  const name = data?.turfs.find(({ id }) => id === turfId)?.name;
  const follow = useEffectEvent((found: string) => {
    router.setParams({ turfId: undefined });
    onTurf(found);
  });
  useEffect(() => {
    if (name) follow(name);
  }, [name]);
}

const WITH_MODEL =
  /* i18n */ "Names, numbers and addresses are kept from the model. Check its answers.";
const WITHOUT_MODEL =
  /* i18n */ "No model is connected, so answers are built-in reports and templates.";

export function AssistantScreen(): ReactElement {
  const conversation = useQuery(trpc.assistant.conversation.queryOptions());
  const asking = useAsking();
  const isWide = useIsWide();
  const [isChoosingTurf, setChoosingTurf] = useState(false);
  const analyze = (name: string) => {
    setChoosingTurf(false);
    asking.ask(turfQuestion(name));
  };
  useLinkedTurf(analyze);
  const { data } = conversation;
  const hasBegun = Boolean(asking.pending ?? data?.messages.length);
  const suggestions = {
    onAsk: asking.ask,
    onChooseTurf: () => setChoosingTurf(true),
    disabled: asking.pending !== undefined,
  };
  return (
    <Screen
      title={t("Assistant")}
      subtitle={data && t(data.hasModel ? WITH_MODEL : WITHOUT_MODEL)}
      compact={hasBegun && !isWide}
      scroll={false}
      footer={
        <>
          {hasBegun && <Suggestions {...suggestions} scroll={!isWide} />}
          <Composer {...asking} />
        </>
      }
    >
      <QueryView query={conversation}>
        {({ messages }) =>
          hasBegun ? (
            <Transcript messages={messages} pending={asking.pending} />
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <Column>
                <Text variant="heading">
                  {t("What would you like to know?")}
                </Text>
                <Text tone="muted">
                  {t(
                    "It reads the figures that your role may see and writes drafts. It never changes anything.",
                  )}
                </Text>
                <Suggestions {...suggestions} />
              </Column>
            </ScrollView>
          )
        }
      </QueryView>
      {isChoosingTurf && (
        <TurfSheet onChoose={analyze} onClose={() => setChoosingTurf(false)} />
      )}
    </Screen>
  );
}
