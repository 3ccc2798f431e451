// The route's screen: one shift for each assignment.
import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { ShiftScreen } from "./ShiftScreen";

export function CallerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShiftScreen key={id} assignmentId={id} />;
}
