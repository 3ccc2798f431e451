// For a projector: the QR code as large as it goes, and each person's name as they arrive.
import type { ReactElement } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { spacedCode, typedAddress } from "@field/rules/team/invite-code";

import {
  Column,
  IconButton,
  QrCode,
  Screen,
  Text,
  useIsWide,
} from "~/components/ui";
import { useMember } from "~/lib/session";
import { space, typeface } from "~/styles";
import type { SharedInvite } from "../members/team-data";
import { canBeTyped } from "../members/team-data";
import { Arrivals } from "./Arrivals";

export function RoomView({
  invite,
  onClose,
}: {
  invite: SharedInvite;
  onClose: () => void;
}): ReactElement {
  const { campaignName } = useMember();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const size = Math.round(Math.min(width * (isWide ? 0.4 : 0.8), height * 0.6));
  return (
    <Modal statusBarTranslucent aria-label="Room view" onRequestClose={onClose}>
      <SafeAreaProvider>
        <Screen
          inModal
          gradient
          width="full"
          title={`Join ${campaignName}`}
          emphasis="Join"
          actions={
            <IconButton icon="x" label="Close room view" onPress={onClose} />
          }
        >
          <View style={[styles.room, isWide && styles.beside]}>
            <Column gap="xs" style={styles.code}>
              <QrCode
                value={invite.url}
                label="QR code of the invite link"
                size={size}
              />
              {canBeTyped(invite) && (
                <>
                  <Text
                    style={[
                      typeface.strong,
                      {
                        fontSize: size / 6,
                        lineHeight: size / 4.5,
                        letterSpacing: size / 60,
                      },
                    ]}
                  >
                    {spacedCode(invite.code)}
                  </Text>
                  <Text variant="large" center>
                    Scan it, or enter the code at{"\n"}
                    {typedAddress(invite.url)}
                  </Text>
                </>
              )}
            </Column>
            <Column
              fill={isWide}
              style={
                isWide && {
                  maxWidth: size * 1.3,
                  maxHeight: size * 1.35,
                  overflow: "hidden",
                }
              }
            >
              <Arrivals inviteId={invite.id} />
            </Column>
          </View>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, gap: space.xl, padding: space.md },
  beside: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxl * 1.5,
    paddingHorizontal: space.xxl,
  },
  code: { alignItems: "center" },
});
