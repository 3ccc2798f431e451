// Lets only a member through, and frames their screens with the side rail and the sync banner.
import type { ReactElement } from "react";
import { useEffect, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import type { ErrorBoundaryProps } from "expo-router";
import { Redirect, Stack, useSegments } from "expo-router";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { Column, useIsWide } from "~/components/ui";
import { syncNow, UnsyncedBanner } from "~/features/platform/outbox";
import { AccountGate } from "~/features/team/auth";
import { useNoticeAlerts } from "~/features/team/notices";
import { useLanguage } from "~/lib/language";
import { accessOf, useSession } from "~/lib/session";
import { useLastingHistory } from "~/platform/use-lasting-history";
import { onWake } from "~/platform/wake";
import { palette } from "~/styles";
import { CrashScreen } from "./CrashScreen";
import { GATED_BY_ROLE } from "./RoleGate";
import { SideRail } from "./SideRail";
import { STACK_OPTIONS } from "./stack-options";
import { useRoleChanges } from "./use-role-changes";

/** One screen's failure leaves the others, and the uploads, working. */
function CrashInFrame(props: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...props} back />;
}

function useLiveConnection(): void {
  const [loads, loadAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const connection = import("~/lib/live-connection").then(
      ({ stayLive }) => stayLive(),
      // Offline before its code had loaded: it is tried again when the connection returns.
      () => onWake(loadAgain),
    );
    return () => void connection.then((stop) => stop());
  }, [loads]);
}

function MemberFrame(): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  useLanguage();
  useNoticeAlerts();
  useLiveConnection();
  const segments: string[] = useSegments();
  useLastingHistory(!segments.includes("(tabs)"));
  useEffect(() => {
    void syncNow();
    return onWake(() => void syncNow());
  }, []);
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      {isWide && <SideRail />}
      <Column fill gap="none">
        <UnsyncedBanner />
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
          <Stack
            {...GATED_BY_ROLE}
            screenOptions={STACK_OPTIONS}
            unstable_screenErrorBoundary={CrashInFrame}
          />
        </SafeAreaInsetsContext>
      </Column>
    </View>
  );
}

export function MemberLayout(): ReactElement {
  const access = useSession(accessOf);
  useRoleChanges();
  return (
    <AccountGate>
      {access ? <MemberFrame key={access} /> : <Redirect href="/campaigns" />}
    </AccountGate>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row", backgroundColor: palette.page },
});
