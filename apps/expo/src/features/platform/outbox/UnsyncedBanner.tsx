// A strip above every signed-in screen while captures wait or were refused.
import type { ReactElement } from "react";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Icon, Text, Touchable } from "~/components/ui";
import { deviceStore } from "~/lib/device-store";
import { useSettled } from "~/lib/use-settled";
import { palette, space, tint, TOUCH_SIZE } from "~/styles";
import { useSyncStatus } from "./hooks";
import { syncNow } from "./sync";

// A healthy upload ends sooner, so the screen does not jump after every call.
const PATIENCE_MS = 3000;
const REFUSALS_SEEN = "refusals-seen";

export function UnsyncedBanner(): ReactElement | null {
  const { pending, refused, isStalled } = useSyncStatus();
  const isSlow = useSettled(pending > 0, PATIENCE_MS);
  const isWaiting = pending > 0 && (isStalled || isSlow);
  // Refused captures stay listed in Profile, but are announced only until they have been looked at.
  const [refusalsSeen, setRefusalsSeen] = useState(
    () => deviceStore.get<number>(REFUSALS_SEEN) ?? 0,
  );
  useEffect(() => {
    deviceStore.set(REFUSALS_SEEN, refusalsSeen || null);
  }, [refusalsSeen]);
  if (!isWaiting && (refused === 0 || refused === refusalsSeen)) return null;
  const showRefusals = () => {
    setRefusalsSeen(refused);
    router.navigate("/profile");
  };
  return (
    <View role="status">
      <Touchable
        onPress={isWaiting ? syncNow : showRefusals}
        style={styles.strip}
      >
        <Icon
          name={isWaiting ? "cloud-off" : "alert-triangle"}
          size={16}
          color={palette.caution}
        />
        <Text variant="smallStrong">
          {isWaiting
            ? t("{pending} unsynced", { pending })
            : t("{refused} not accepted", { refused })}
        </Text>
        <Text variant="small" tone="muted">
          {isWaiting
            ? t("Safe on this device. Tap to retry.")
            : t("Tap to see why.")}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    backgroundColor: tint(palette.caution),
  },
});
