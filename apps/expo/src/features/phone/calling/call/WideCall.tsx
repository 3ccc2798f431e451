// A call on a computer: what to read on the left, and what to press on the right.
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { t } from "@field/rules/platform/translate";

import { Card, Row, Screen, SectionLabel, TwoPane } from "~/components/ui";
import { space } from "~/styles";
import type { LayoutProps } from "../call-view";
import { BesideNext } from "../result/BesideNext";
import { MoreOutcomes } from "../result/MoreOutcomes";
import { OutcomeTiles } from "../result/OutcomeTiles";
import { ResultDetails } from "../result/ResultDetails";
import { ScriptCard } from "./ScriptCard";
import { NextButton, SkipButton } from "./StepButtons";
import { useCallScroll } from "./use-call-scroll";
import { useCallShortcuts } from "./use-call-shortcuts";
import { VoterCard } from "./VoterCard";

export function WideCall({
  view,
  header,
  top,
  alert,
  hint,
  dialCard,
}: LayoutProps): ReactElement {
  useCallShortcuts(view);
  const [reading, logging] = [
    useCallScroll(view, false),
    useCallScroll(view, true),
  ];
  const left = (
    <>
      {top}
      <ScrollView
        ref={reading}
        tabIndex={0}
        contentContainerStyle={styles.pane}
      >
        <VoterCard view={view} />
        {hint}
        <ScriptCard view={view} />
      </ScrollView>
    </>
  );
  const right = (
    <>
      <ScrollView
        ref={logging}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pane}
      >
        {!view.call.reopened && !view.refusal && dialCard}
        <Card>
          <SectionLabel>{t("Result")}</SectionLabel>
          <OutcomeTiles view={view} />
          <MoreOutcomes view={view} />
          <ResultDetails view={view} />
        </Card>
      </ScrollView>
      {alert}
      <BesideNext view={view} />
      <Row wrap>
        <SkipButton view={view} />
        <NextButton view={view} />
      </Row>
    </>
  );
  return (
    <Screen {...header} width="wide" scroll={false}>
      <TwoPane fill left={left} right={right} rightWidth={400} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { gap: space.md } });
