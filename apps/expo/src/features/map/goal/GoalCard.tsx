import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import { progressText } from "@field/rules/map/area-table";
import { goalArithmetic } from "@field/rules/map/vote-goal";
import { counted } from "@field/rules/platform/wording";
import type { Goal } from "@field/validators/map/plan";

import {
  Button,
  Card,
  Column,
  IconButton,
  ProgressBar,
  QueryView,
  Row,
  Stat,
  Text,
} from "~/components/ui";
import { palette } from "~/styles";
import { GoalSheet } from "./GoalSheet";
import { useGoal } from "./use-goal";

function timeLeft({ election, daysLeft }: Goal): string {
  if (!election) return "Vote goal";
  if (daysLeft === null) return election.name;
  return `${election.name} · ${daysLeft ? `${counted(daysLeft, "day")} left` : "today"}`;
}

/** The vote goal with the progress against it, or the offer to set one. */
export function GoalCard(): ReactElement {
  const query = useGoal();
  const [isEditing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  return (
    <QueryView query={query}>
      {(goal) => (
        <Card testID="goal">
          {goal.votes === null ? (
            <>
              <Text variant="heading" level={2}>
                How many votes do you need?
              </Text>
              <Text variant="small" tone="muted">
                Set a goal, and the map shows where those votes are and which
                areas are behind.
              </Text>
              <Button
                label="Set a vote goal"
                icon="target"
                variant="secondary"
                compact
                onPress={edit}
              />
            </>
          ) : (
            <GoalProgress goal={goal} votes={goal.votes} onEdit={edit} />
          )}
          {isEditing && (
            <GoalSheet goal={goal} onClose={() => setEditing(false)} />
          )}
        </Card>
      )}
    </QueryView>
  );
}

interface GoalProgressProps {
  goal: Goal;
  votes: number;
  onEdit: () => void;
}

function GoalProgress({ goal, votes, onEdit }: GoalProgressProps) {
  const { supporters, supportersVoted, dailyPace, turnout, percent } = goal;
  return (
    <Column gap="sm">
      <Row spread>
        <Column fill gap="none">
          <Text variant="heading" level={2}>
            {counted(votes, "vote")} to win
          </Text>
          <Text variant="small" tone="muted">
            {timeLeft(goal)}
          </Text>
        </Column>
        <IconButton icon="edit-2" label="Change the goal" onPress={onEdit} />
      </Row>
      <ProgressBar
        label="Supporters against the goal"
        value={supporters}
        total={votes}
        color={palette.good}
      />
      <Text variant="small">{progressText({ goal: votes, supporters })}</Text>
      <Row wrap style={{ alignItems: "flex-start" }}>
        <Stat label="supporters" value={supporters} />
        <Stat label="have voted" value={supportersVoted} />
        {dailyPace !== null && <Stat label="needed a day" value={dailyPace} />}
      </Row>
      {turnout && percent ? (
        <Text variant="small" tone="muted">
          {goalArithmetic(turnout, percent)}
        </Text>
      ) : null}
      {dailyPace === null && (
        <Button
          label="Add the election's date for a daily pace"
          variant="link"
          compact
          onPress={() => router.push("/elections")}
        />
      )}
    </Column>
  );
}
