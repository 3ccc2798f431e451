// What a volunteer reaches for in mid-conversation: the script's talking points, and its text message.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";

import type { MergeValues } from "@field/rules/contacts/merge-fields";
import { mergeText } from "@field/rules/contacts/merge-fields";
import { t } from "@field/rules/platform/translate";
import type {
  ScriptContent,
  TalkingPoint,
} from "@field/validators/contacts/scripts";

import { TextSheet } from "~/components/TextSheet";
import { Button, Column, Row, SearchField, Text } from "~/components/ui";
import { corner, palette } from "~/styles";
import { ScriptText } from "./ScriptText";

interface ScriptAidsProps {
  script: ScriptContent;
  values: MergeValues;
  /** Left out, no text is offered. */
  phone?: string;
}

export function ScriptAids({
  script: { talkingPoints = [], textMessage = "" },
  values,
  phone,
}: ScriptAidsProps): ReactElement | null {
  const [isReading, setReading] = useState(false);
  const [isTexting, setTexting] = useState(false);
  const canText = phone !== undefined && textMessage !== "";
  if (talkingPoints.length === 0 && !canText) return null;
  return (
    <Column>
      <Row wrap>
        {talkingPoints.length > 0 && (
          <Button
            variant="secondary"
            compact
            icon={isReading ? "chevron-up" : "search"}
            label={isReading ? t("Hide talking points") : t("Talking points")}
            onPress={() => setReading(!isReading)}
          />
        )}
        {canText && (
          <Button
            variant="secondary"
            compact
            icon="message-square"
            label={t("Text")}
            onPress={() => setTexting(true)}
          />
        )}
      </Row>
      {isReading && <TalkingPoints points={talkingPoints} values={values} />}
      {canText && isTexting && (
        <TextSheet
          phone={phone}
          message={mergeText(textMessage, values)}
          onClose={() => setTexting(false)}
        />
      )}
    </Column>
  );
}

function TalkingPoints({
  points,
  values,
}: {
  points: TalkingPoint[];
  values: MergeValues;
}): ReactElement {
  const [search, setSearch] = useState("");
  const words = search.toLowerCase().split(/\s+/);
  const matching = points.filter(({ title, text }) =>
    words.every((word) => `${title} ${text}`.toLowerCase().includes(word)),
  );
  return (
    <Column role="group" aria-label={t("Talking points")} style={styles.points}>
      <SearchField
        label={t("Search talking points")}
        value={search}
        onChangeText={setSearch}
      />
      {matching.map(({ title, text }, position) => (
        <Column key={position} gap="xs">
          <Text variant="strong">{mergeText(title, values)}</Text>
          <ScriptText text={text} values={values} variant="body" />
        </Column>
      ))}
      {matching.length === 0 && (
        <Text tone="muted">
          {t("Nothing on that. Put their question in the notes.")}
        </Text>
      )}
    </Column>
  );
}

// Set apart, so that a point is not read on into the script below it.
const styles = StyleSheet.create({
  points: {
    padding: 12,
    borderRadius: corner.input,
    backgroundColor: palette.page,
  },
});
