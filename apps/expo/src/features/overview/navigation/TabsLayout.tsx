// The tab screens, with the bottom tabs under them on a phone.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Slot, usePathname } from "expo-router";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { t } from "@field/rules/platform/translate";

import { useIsWide } from "~/components/ui";
import { useLanguage } from "~/lib/language";
import { useMember } from "~/lib/session";
import { useLastingHistory } from "~/platform/use-lasting-history";
import { palette } from "~/styles";
import { isAt, tabsFor } from "./destinations";
import { NavLink } from "./NavLink";
import { GATED_BY_ROLE } from "./RoleGate";

export function TabsLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const pathname = usePathname();
  const { role } = useMember();
  useLanguage();
  useLastingHistory(true);
  const { tabs } = tabsFor(role);
  const current = tabs.find((tab) => isAt(tab, pathname)) ?? tabs.at(-1);
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={isWide ? insets : { ...insets, bottom: 0 }}>
        <Slot screenOptions={{}} {...GATED_BY_ROLE} />
      </SafeAreaInsetsContext>
      {!isWide && (
        <View
          role="navigation"
          aria-label={t("Main")}
          style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
          {tabs.map((tab) => (
            <NavLink
              key={tab.path}
              shape="tab"
              destination={tab}
              isCurrent={tab === current}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
});
