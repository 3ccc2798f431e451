// The route's screen. Practice and finishing share the route, since code that two routes share is loaded by every route.
import type { ReactElement } from "react";
import { router, useLocalSearchParams } from "expo-router";

import { FinishScreen } from "./FinishScreen";
import { BankPractice, ScriptPractice } from "./PracticeScreen";
import { SittingScreen } from "./SittingScreen";

type Step = "practice" | "finish";

const goTo = (step?: Step) => () => router.setParams({ step });

export function CallerScreen(): ReactElement {
  const { id, step } = useLocalSearchParams<{ id: string; step?: Step }>();
  if (id === "practice") return <ScriptPractice />;
  if (step === "practice") return <BankPractice id={id} onStart={goTo()} />;
  if (step === "finish") return <FinishScreen id={id} onResume={goTo()} />;
  return <SittingScreen key={id} assignmentId={id} onFinish={goTo("finish")} />;
}
