// The team's progress toward tonight's goal, on the floor and on a wall.
import type { ReactElement } from "react";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { t } from "@field/rules/platform/translate";
import type { FloorProgress } from "@field/validators/phone/floor";
import { GOAL_MEASURES } from "@field/validators/phone/floor-options";
import type { GoalMeasure } from "@field/validators/phone/floor-options";

import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Stat,
  Text,
} from "~/components/ui";
import { errorStatus, trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { useLive } from "~/lib/use-live";
import { palette, space, TONE_COLORS } from "~/styles";
import { useIsCutOff } from "./use-is-cut-off";

export const MEASURE_WORDS: Record<GoalMeasure, string> = {
  dials: /* i18n */ "Dials",
  conversations: /* i18n */ "Conversations",
  qualityConversations: /* i18n */ "Quality conversations",
};

function towardGoal({ goal, today }: FloorProgress) {
  const measure = goal?.measure ?? "conversations";
  const value = today[measure];
  const left = goal ? goal.target - value : 0;
  return {
    measure,
    words: t(MEASURE_WORDS[measure]).toLowerCase(),
    count: goal
      ? t("{value} of {target}", {
          value: formatCount(value),
          target: formatCount(goal.target),
        })
      : formatCount(value),
    verdict:
      left > 0
        ? t("{left} to go", { left: formatCount(left) })
        : t("Goal reached"),
    bar: goal && {
      label: t("Tonight's goal"),
      value,
      total: goal.target,
      color: left > 0 ? palette.phone : TONE_COLORS.good,
    },
  };
}

export function GoalCard({
  progress,
  onEdit,
}: {
  progress: FloorProgress;
  onEdit: () => void;
}): ReactElement {
  const { words, count, verdict, bar } = towardGoal(progress);
  return (
    <Card aria-label={t("Tonight")}>
      <Row spread wrap>
        <Text variant="heading" level={2}>
          {t("Tonight")}
        </Text>
        <Button
          compact
          variant="secondary"
          icon="target"
          label={bar ? t("Change goal") : t("Set a goal")}
          onPress={onEdit}
        />
      </Row>
      {bar && (
        <Column gap="sm">
          <Row spread wrap>
            <Text variant="strong">{`${count} ${words}`}</Text>
            <Text variant="small" tone="muted">
              {verdict}
            </Text>
          </Row>
          <ProgressBar {...bar} />
        </Column>
      )}
      <Row wrap>
        <Stat label={t("Dials")} value={progress.today.dials} />
        <Stat label={t("Conversations")} value={progress.today.conversations} />
        <Stat
          label={t("Quality")}
          value={progress.today.qualityConversations}
        />
      </Row>
    </Card>
  );
}

export function Projector({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactElement {
  const query = useQuery(
    trpc.floor.progress.queryOptions({ id }, useLive("floor", "attempts")),
  );
  const isCutOff = useIsCutOff();
  const isRefused = errorStatus(query.error) === 403;
  return (
    <Modal
      statusBarTranslucent
      aria-label={t("Projector view")}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen
          inModal
          width="full"
          title={query.data?.name ?? t("Phone bank")}
          actions={
            <IconButton
              icon="x"
              label={t("Close projector view")}
              onPress={onClose}
            />
          }
        >
          {(isRefused || isCutOff) && (
            <Banner
              tone="caution"
              message={
                isRefused
                  ? t("You are not this phone bank's captain.")
                  : t(
                      "The server cannot be reached, so these figures may be behind.",
                    )
              }
            />
          )}
          <QueryView query={query}>
            {(progress) => <WallFigures progress={progress} />}
          </QueryView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

function WallFigures({ progress }: { progress: FloorProgress }): ReactElement {
  const { width, height } = useWindowDimensions();
  const unit = Math.min(width / 9, height / 5);
  const sized = (share: number) => {
    const fontSize = Math.max(18, unit * share);
    return { fontSize, lineHeight: fontSize * 1.2 };
  };
  const { measure, words, count, verdict, bar } = towardGoal(progress);
  return (
    <Column gap="xl" style={[styles.wall, { minHeight: height * 0.8 }]}>
      <Column gap="none">
        <Text center variant="title" style={sized(1)}>
          {count}
        </Text>
        <Text center tone="muted" style={sized(0.25)}>
          {bar ? `${words} · ${verdict}` : t("{words} tonight", { words })}
        </Text>
      </Column>
      {bar && <ProgressBar {...bar} height={unit / 4} />}
      <Row style={styles.others}>
        {GOAL_MEASURES.filter((other) => other !== measure).map((other) => (
          <Column key={other} fill gap="none">
            <Text center variant="title" style={sized(0.6)}>
              {formatCount(progress.today[other])}
            </Text>
            <Text center tone="muted" style={sized(0.2)}>
              {t(MEASURE_WORDS[other])}
            </Text>
          </Column>
        ))}
      </Row>
      {progress.status !== "open" && (
        <Text center tone="caution" style={sized(0.2)}>
          {progress.status === "paused"
            ? t("Calling is paused")
            : t("Calling is closed")}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  wall: {
    justifyContent: "center",
    paddingHorizontal: "8%",
    paddingVertical: space.lg,
  },
  others: { alignItems: "flex-start" },
});
