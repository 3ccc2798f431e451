// The destinations that do not fit in a phone's tab bar.
import type { ReactElement } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { ListRow, Screen } from "~/components/ui";
import { useMember } from "~/lib/session";
import { tabsFor } from "./destinations";

export function MoreScreen(): ReactElement {
  const { role, campaignName } = useMember();
  return (
    <Screen title={t("More tools")} emphasis="tools" subtitle={campaignName}>
      <View>
        {tabsFor(role).more.map(({ label, path, icon }) => (
          <ListRow
            key={path}
            title={t(label)}
            icon={icon}
            divider
            onPress={() => router.push(path)}
          />
        ))}
      </View>
    </Screen>
  );
}
