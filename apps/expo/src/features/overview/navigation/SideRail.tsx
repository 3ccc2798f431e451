// The campaign and every destination, down the side of a wide screen.
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { router, usePathname } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Column, Icon, Text, Touchable } from "~/components/ui";
import { useMember } from "~/lib/session";
import { palette, space } from "~/styles";
import { destinationsFor, isAt } from "./destinations";
import { NavLink } from "./NavLink";

export function SideRail(): ReactElement {
  const { role, campaignName } = useMember();
  const pathname = usePathname();
  return (
    <View role="navigation" aria-label={t("Main")} style={styles.rail}>
      <ScrollView contentContainerStyle={styles.content}>
        <Touchable
          aria-label={t("Campaign Field {campaignName}: switch campaign", {
            campaignName,
          })}
          onPress={() => router.push("/campaigns")}
          style={styles.campaign}
        >
          <Column fill gap="none">
            <Text variant="caption" tone="muted">
              Campaign Field
            </Text>
            <Text variant="strong" numberOfLines={2}>
              {campaignName}
            </Text>
          </Column>
          <Icon name="chevron-down" size={16} color={palette.muted} />
        </Touchable>
        {destinationsFor(role).map((destination) => (
          <NavLink
            key={destination.path}
            shape="rail"
            destination={destination}
            isCurrent={isAt(destination, pathname)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 208, borderRightWidth: 1, borderColor: palette.line },
  content: { gap: 2, padding: 12 },
  campaign: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.md,
  },
});
