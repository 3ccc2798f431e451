// What every route sits in. Whatever this imports, Join has to download.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { Stack, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { cancelDialog, Overlays } from "~/components/ui";
import { queryClient } from "~/lib/api";
import { useLanguage } from "~/lib/language";
import { useSession } from "~/lib/session";
import { useTypefaces } from "~/platform/fonts";
import { keepOfflineCopy } from "~/platform/offline-copy";
import { GestureRoot } from "~/platform/sheets/GestureRoot";
import { onWake } from "~/platform/wake";
import { STACK_OPTIONS } from "./stack-options";
import { useCrashReports } from "./use-crash-reports";

/** A browser's Back changes the screen under an open question, which would stay and act on the old one. */
function useCancelOnLeaving(): void {
  const pathname = usePathname();
  useEffect(() => cancelDialog, [pathname]);
}

// Spread, because on the web the library declares a status bar with no props.
const LIGHT_TEXT = { style: "light" } as object;

/** A guarded route leaves the history when its guard fails, so Back cannot undo a sign-out. */
function Routes(): ReactElement {
  const isSignedIn = useSession((session) => session.token !== null);
  useCrashReports();
  useCancelOnLeaving();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(member)" />
        <Stack.Screen name="campaigns" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement | null {
  useEffect(() => onWake(() => focusManager.onFocus()), []);
  useEffect(keepOfflineCopy, []);
  const language = useLanguage();
  if (!useTypefaces() || !language) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar {...LIGHT_TEXT} />
      <GestureRoot>
        <Routes />
        <Overlays />
      </GestureRoot>
    </QueryClientProvider>
  );
}
