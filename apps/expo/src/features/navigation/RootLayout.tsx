// What every route sits in. Whatever this imports, Join has to download.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { Overlays } from "~/components/ui";
import { queryClient } from "~/lib/api";
import { useTypefaces } from "~/platform/fonts";
import { keepOfflineCopy } from "~/platform/offline-copy";
import { onWake } from "~/platform/wake";
import { STACK_OPTIONS } from "./stack-options";

export function RootLayout(): ReactElement | null {
  useEffect(() => onWake(() => focusManager.onFocus()), []);
  useEffect(keepOfflineCopy, []);
  if (!useTypefaces()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <Stack screenOptions={STACK_OPTIONS} />
      <Overlays />
    </QueryClientProvider>
  );
}
