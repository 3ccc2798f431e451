// The conversation so far. The latest question scrolls to the top, so that a long answer reads from its start.
import type { ReactElement } from "react";
import { useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import { ScrollView, StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";
import type { AssistantMessage } from "@field/validators/assistant/assistant";

import { Loading } from "~/components/ui";
import { space } from "~/styles";
import { Question } from "./Question";
import { Reply } from "./Reply";

interface TranscriptProps {
  messages: AssistantMessage[];
  pending?: string;
}

export function Transcript({
  messages,
  pending,
}: TranscriptProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View role="log" aria-label={t("Conversation")} style={styles.stack}>
        {messages.map(({ id, role, text, actions }, at) =>
          role === "user" ? (
            <View
              key={id}
              onLayout={at === messages.length - 2 ? reveal : undefined}
            >
              <Question text={text} />
            </View>
          ) : (
            <Reply key={id} text={text} actions={actions} />
          ),
        )}
        {pending ? (
          <View onLayout={reveal}>
            <Question text={pending} />
            <Loading />
          </View>
        ) : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
