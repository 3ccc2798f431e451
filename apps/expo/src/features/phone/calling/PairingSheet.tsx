// The one code that a caller at a computer scans.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { t } from "@field/rules/platform/translate";
import type { PairingLink } from "@field/validators/phone/pairing";

import { Banner, Column, QrCode, Sheet } from "~/components/ui";

export function PairingSheet({
  link,
  onClose,
}: {
  link: PairingLink;
  onClose: () => unknown;
}): ReactElement {
  return (
    <Sheet
      title={t("Pair your phone")}
      subtitle={t(
        "Scan this with its camera. It then shows one Call button for whoever is on this screen.",
      )}
      onClose={onClose}
    >
      {!link.isReachable && (
        <Banner
          tone="caution"
          message={t(
            "Only this computer can reach the server, so a phone can't open this. Ask your organizer.",
          )}
        />
      )}
      <Column style={styles.code}>
        <QrCode
          value={link.url}
          label={t("QR code that pairs your phone")}
          size={240}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { alignItems: "center" } });
