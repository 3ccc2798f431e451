// A labelled group of a screen, with an optional action beside the label.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "~/styles";
import { Row } from "./Row";
import { SectionLabel } from "./SectionLabel";

interface SectionProps {
  label: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({
  label,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row spread wrap>
        <SectionLabel>{label}</SectionLabel>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, marginTop: space.sm },
});
