// Dials, the contact and conversation rates, and quality share: each as a total, with its course over time.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { counted } from "@field/rules/platform/wording";
import type { CallCounts } from "@field/validators/phone/reports";

import { Card, Column, Row, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { palette, space, TONE_COLORS } from "~/styles";
import { periodLabel } from "./period-label";
import { formatRate } from "./rates";
import type { Report } from "./report-types";
import { TrendChart } from "./TrendChart";

interface Measure {
  title: string;
  color: string;
  part: keyof CallCounts;
  /** Left out for a plain count. */
  whole?: keyof CallCounts;
  detail: (totals: CallCounts) => string;
}

const MEASURES: Measure[] = [
  {
    title: "Dials",
    color: palette.phone,
    part: "dials",
    detail: (totals) => counted(totals.conversations, "conversation"),
  },
  {
    title: "Contact rate",
    color: palette.link,
    part: "contacts",
    whole: "dials",
    detail: (totals) =>
      `${formatCount(totals.contacts)} of ${counted(totals.dials, "dial")}, with refusals`,
  },
  {
    title: "Conversation rate",
    color: palette.petitions,
    part: "conversations",
    whole: "dials",
    detail: (totals) =>
      `${formatCount(totals.conversations)} of ${counted(totals.dials, "dial")}`,
  },
  {
    title: "Quality share",
    color: TONE_COLORS.good,
    part: "quality",
    whole: "conversations",
    detail: (totals) =>
      `${formatCount(totals.quality)} of ${counted(totals.conversations, "conversation")}`,
  },
];

function valueOf({ part, whole }: Measure, counts: CallCounts): number | null {
  if (!whole) return counts[part];
  return counts[whole] > 0 ? (counts[part] / counts[whole]) * 100 : null;
}

export function Trends({
  report: { totals, periods, step },
}: {
  report: Report;
}): ReactElement {
  return (
    <View style={styles.cards}>
      {MEASURES.map((measure) => {
        const { title, color, part, whole } = measure;
        return (
          <Card key={title} aria-label={title} style={styles.card}>
            <Column gap="none">
              <Text variant="smallStrong">{title}</Text>
              <Row wrap style={styles.figure}>
                <Text variant="title">
                  {whole
                    ? formatRate(totals[part], totals[whole])
                    : formatCount(totals[part])}
                </Text>
                <Text variant="small" tone="muted">
                  {measure.detail(totals)}
                </Text>
              </Row>
            </Column>
            <TrendChart
              label={`${title} by ${step}. The figures are in the table below.`}
              kind={whole ? "percent" : "count"}
              color={color}
              points={periods.map((period) => ({
                label: periodLabel(period.start),
                value: valueOf(measure, period),
              }))}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210,
    justifyContent: "space-between",
  },
  figure: { alignItems: "baseline", rowGap: 0 },
});
