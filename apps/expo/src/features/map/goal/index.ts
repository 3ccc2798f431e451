export { GoalCard } from "./GoalCard";
export { PLAN_TOPICS, useGoal } from "./use-goal";
