// The caller's own figures over the team's progress. It keeps its height while they load.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { plural, t } from "@field/rules/platform/translate";
import type { Tally } from "@field/validators/phone/calling";

import { Button, Column, Icon, ProgressBar, Row, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { TONE_COLORS } from "~/styles";

export function TallyBar({
  tally,
  onFinish,
}: {
  tally: Tally | null;
  onFinish: () => unknown;
}): ReactElement {
  const { contacted = 0, attempted = 0, total = 0 } = tally?.team ?? {};
  const quality = tally?.mine.qualityConversations ?? 0;
  const qualityTone = quality > 0 ? "good" : "muted";
  return (
    <Column
      gap="xs"
      role="group"
      aria-label={t("Tally")}
      style={!tally && styles.hidden}
      aria-hidden={!tally}
    >
      <Row wrap spread gap="xs">
        <Text variant="smallStrong">
          {t("You: {dials} · {conversations}", {
            dials: plural(tally?.mine.dials ?? 0, "# dial", "# dials"),
            conversations: plural(
              tally?.mine.conversations ?? 0,
              "# conversation",
              "# conversations",
            ),
          })}
        </Text>
        <Row gap="xs">
          <Icon name="star" size={14} color={TONE_COLORS[qualityTone]} />
          <Text variant="smallStrong" tone={qualityTone}>
            {t("{quality} quality", { quality: formatCount(quality) })}
          </Text>
        </Row>
      </Row>
      <ProgressBar
        label={t("Voters that the team has contacted")}
        value={contacted}
        secondary={attempted}
        total={total}
      />
      <Row wrap spread gap="xs">
        <Text variant="caption" tone="muted">
          {t("Team: {contacted} of {total} contacted · {attempted} attempted", {
            contacted: formatCount(contacted),
            total: formatCount(total),
            attempted: formatCount(attempted),
          })}
        </Text>
        {tally && (
          <Button
            variant="link"
            compact
            label={t("Finish")}
            onPress={onFinish}
            style={styles.finish}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  // Its thumb-sized target overlaps the space around the line.
  finish: { marginVertical: -12 },
});
