// The question field, with why the last question failed.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { t } from "@field/rules/platform/translate";
import { ASSISTANT_LIMITS } from "@field/validators/assistant/assistant-options";

import { Banner, Button, Column, Field, Row } from "~/components/ui";
import type { Asking } from "./use-asking";

export function Composer({
  typed,
  setTyped,
  ask,
  pending,
  failure,
}: Asking): ReactElement {
  return (
    <>
      {failure && (
        <Banner
          tone="error"
          message={failure.message}
          action={{ label: t("Try again"), onPress: failure.retry }}
        />
      )}
      <Row style={styles.row}>
        <Column fill>
          <Field
            label={t("Your question")}
            placeholder={t("How are we doing?")}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => ask(typed)}
            returnKeyType="send"
            maxLength={ASSISTANT_LIMITS.messageLength}
          />
        </Column>
        <Button
          label={t("Ask")}
          style={styles.ask}
          busy={pending !== undefined}
          disabled={!typed.trim()}
          onPress={() => ask(typed)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  ask: { minHeight: 48 },
});
