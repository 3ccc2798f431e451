// The route's screen: one sitting for each assignment.
import type { ReactElement } from "react";
import { useLocalSearchParams } from "expo-router";

import { SittingScreen } from "./SittingScreen";

export function CallerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SittingScreen key={id} assignmentId={id} />;
}
