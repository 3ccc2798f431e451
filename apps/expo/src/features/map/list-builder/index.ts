export { PLAN_TOPICS } from "../goal/use-goal";
export { openOnMap, openPlan } from "./reopen-list";
