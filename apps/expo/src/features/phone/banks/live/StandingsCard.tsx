// Where every voter of the list stands. The six groups always add up to it.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  STANDING_GROUP_WORDS,
  STANDING_REASON_WORDS,
} from "@field/rules/phone/queue-wording";
import { languageName } from "@field/rules/platform/spoken-languages";
import { counted } from "@field/rules/platform/wording";
import type { Standings } from "@field/validators/phone/banks";
import type { StandingGroup } from "@field/validators/phone/phone-options";

import { Card, Row, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { corner, palette, space } from "~/styles";

const COLORS: Record<StandingGroup, string> = {
  ready: palette.phone,
  held: palette.text,
  resting: palette.caution,
  outsideHours: palette.petitions,
  done: palette.good,
  excluded: `${palette.muted}80`,
};

const GROUPS = Object.keys(COLORS) as StandingGroup[];

export function StandingsCard({
  standings: { groups, voters, languages },
}: {
  standings: Standings;
}): ReactElement {
  return (
    <Card aria-label="The queue" style={styles.card}>
      <Row spread wrap>
        <Text variant="heading" level={2}>
          The queue
        </Text>
        <Text variant="small" tone="muted">
          {counted(voters, "voter")}
        </Text>
      </Row>
      <View aria-hidden style={styles.bar}>
        {GROUPS.filter((group) => groups[group].count > 0).map((group) => (
          <View
            key={group}
            style={[
              styles.segment,
              { flexGrow: groups[group].count, backgroundColor: COLORS[group] },
            ]}
          />
        ))}
      </View>
      <View style={styles.groups}>
        {GROUPS.map((group) => (
          <View
            key={group}
            role="group"
            aria-label={STANDING_GROUP_WORDS[group]}
            style={styles.group}
          >
            <Row>
              <View style={[styles.dot, { backgroundColor: COLORS[group] }]} />
              <Text variant="smallStrong">{STANDING_GROUP_WORDS[group]}</Text>
            </Row>
            <Text
              variant="title"
              tone={groups[group].count > 0 ? "default" : "muted"}
            >
              {formatCount(groups[group].count)}
            </Text>
            {groups[group].reasons.map(({ reason, count }) => (
              <Row key={reason} spread style={styles.reason}>
                <Text variant="small" tone="muted" style={styles.words}>
                  {STANDING_REASON_WORDS[reason]}
                </Text>
                <Text variant="small">{formatCount(count)}</Text>
              </Row>
            ))}
          </View>
        ))}
      </View>
      {languages.length > 0 && (
        <View role="group" aria-label="Waiting, by language">
          <Text variant="smallStrong">Waiting, by language</Text>
          {languages.map(({ language, waiting, needSpeaker }) => (
            <Row key={language} spread style={styles.reason}>
              <Text variant="small" tone="muted" style={styles.words}>
                {languageName(language)}
                {needSpeaker > 0 &&
                  ` (${formatCount(needSpeaker)} only for a speaker)`}
              </Text>
              <Text variant="small">{formatCount(waiting)}</Text>
            </Row>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md },
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 14,
    overflow: "hidden",
    borderRadius: corner.pill,
  },
  segment: { minWidth: 4 },
  groups: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.lg,
    rowGap: space.md,
  },
  group: { flexGrow: 1, flexBasis: "28%", minWidth: 130 },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
  reason: { alignItems: "flex-start" },
  words: { flexShrink: 1 },
});
