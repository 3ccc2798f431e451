import type { ReactElement } from "react";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { AreaFigures } from "@field/rules/map/area-table";
import { AREA_COLUMNS, figureText } from "@field/rules/map/area-table";

import { Card, ProgressBar, Text } from "~/components/ui";
import { palette, space } from "~/styles";
import type { ShownTable } from "./use-area-table";

interface AreaCardProps {
  title: string;
  figures: AreaFigures;
  shown: ShownTable;
}

/** The table's figures for one area, or for several together. */
export const AreaCard = memo(function AreaCard({
  title,
  figures,
  shown: { columns, pastName },
}: AreaCardProps): ReactElement {
  const { goal, supporters = 0 } = figures;
  return (
    <Card testID="area-figures">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {goal ? (
        <ProgressBar
          label="Supporters here, against the goal"
          value={supporters}
          total={goal}
          color={palette.good}
        />
      ) : null}
      <View style={styles.grid}>
        {columns.map((column) => (
          <View
            key={column}
            accessible
            style={column === "pastShare" ? styles.whole : styles.third}
          >
            <Text variant="strong">{figureText(figures, column)}</Text>
            <Text variant="small" tone="muted">
              {column === "pastShare" ? pastName : AREA_COLUMNS[column]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  third: { minWidth: "33%", paddingRight: space.xs },
  whole: { width: "100%" },
});
