import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { router } from "expo-router";

import { progressText } from "@field/rules/map/area-table";
import { formatCount } from "@field/rules/platform/wording";
import type { MorningReport } from "@field/validators/overview/morning";

import {
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  Stat,
  Text,
  Touchable,
  useIsWide,
} from "~/components/ui";
import { openPlan } from "~/features/map/list-builder";
import { palette, TONE_COLORS, TOUCH_SIZE } from "~/styles";
import type { Whom } from "./report-figures";
import {
  dayRows,
  DAYS,
  electionLine,
  paceOf,
  standingFigures,
} from "./report-figures";

interface FiguresProps {
  report: MorningReport;
  onOpen: (whom: Whom) => void;
}

export function PaceCard({ report }: { report: MorningReport }): ReactElement {
  const { votes, supporters } = report.goal;
  if (votes === null)
    return (
      <Card rows>
        <ListRow
          icon="target"
          title="How many votes do you need?"
          subtitle="Set a goal on the map to see your pace"
          onPress={openPlan}
        />
      </Card>
    );
  const pace = paceOf(report);
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading" level={3}>
          {progressText({ goal: votes, supporters })}
        </Text>
        <Text variant="small" tone="muted">
          {electionLine(report)}
        </Text>
      </Column>
      <ProgressBar
        label="Supporters against the goal"
        value={supporters}
        total={votes}
        color={palette.good}
      />
      {pace ? (
        <Row>
          <Icon
            name={pace.isBehind ? "alert-triangle" : "check-circle"}
            color={TONE_COLORS[pace.isBehind ? "caution" : "good"]}
          />
          <Text style={styles.fill}>{pace.text}</Text>
        </Row>
      ) : (
        <Button
          label="Add the election's date for a daily pace"
          variant="link"
          compact
          onPress={() => router.push("/elections")}
        />
      )}
    </Card>
  );
}

export function StandingTiles({ report, onOpen }: FiguresProps): ReactElement {
  const flexBasis = useIsWide() ? "20%" : "40%";
  return (
    <View style={styles.tiles}>
      {standingFigures(report).map((figure) => (
        <Card
          key={figure.label}
          style={{ flexGrow: 1, flexBasis }}
          onPress={() => onOpen(figure)}
        >
          <Stat label={figure.label} value={figure.value} />
        </Card>
      ))}
    </View>
  );
}

export function DaysCard({ report, onOpen }: FiguresProps): ReactElement {
  return (
    <Card rows>
      <Row>
        <View style={styles.name} />
        {DAYS.map((day) => (
          <View key={day} style={styles.cell}>
            <Text variant="caption" tone="muted">
              {day}
            </Text>
          </View>
        ))}
      </Row>
      {dayRows(report).map(({ label, figures }) => (
        <Row key={label} style={styles.line}>
          <Text style={styles.name}>{label}</Text>
          {figures.map((figure, at) => (
            <Touchable
              key={figure.title}
              aria-label={`${formatCount(figure.value)} ${figure.title}`}
              onPress={() => onOpen(figure)}
              style={styles.cell}
            >
              <Text variant={at ? undefined : "strong"} tone="link">
                {formatCount(figure.value)}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  line: { borderTopWidth: 1, borderColor: palette.line },
  name: { flex: 1.8 },
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
