// Dialling from a computer: by a paired phone or a code to scan, beside the Call button.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";
import { t } from "@field/rules/platform/translate";

import {
  Badge,
  Button,
  Card,
  Column,
  QrCode,
  Row,
  Text,
} from "~/components/ui";
import { isLive, useLiveState } from "~/lib/use-live";
import type { CallView } from "../call-view";
import type { Pairing } from "../session/use-pairing";
import { isHeld } from "../sitting/holds";
import { CallButton } from "./StepButtons";

const QR_SIZE = 112;

export function DialCard({
  view,
  pairing,
}: {
  view: CallView;
  pairing: Pairing;
}): ReactElement {
  const { call, now, state } = view;
  const isConnected = useLiveState(isLive);
  if (pairing.isPaired && isConnected)
    return (
      <Card>
        <Row spread wrap>
          <Badge tone="good" icon="smartphone" label={t("Phone paired")} />
          <Button
            variant="link"
            compact
            label={t("Unpair")}
            onPress={pairing.end}
          />
        </Row>
        <Text variant="small" tone="muted">
          {t("Tap Call on your phone to dial {phone}.", {
            phone: formatPhone(call.phone),
          })}
        </Text>
      </Card>
    );
  // A scan cannot ask the server, so the code shows only while a withdrawal would be heard, or once Call has asked.
  const showsCode =
    isHeld(call, now) && (isConnected || state.clearedPhone === call.phone);
  return (
    <Card>
      <Row gap="md" wrap style={styles.ways}>
        {showsCode && (
          <QrCode
            value={`tel:${call.phone}`}
            label={t("QR code that dials {phone}", {
              phone: formatPhone(call.phone),
            })}
            size={QR_SIZE}
          />
        )}
        <Column gap="sm" style={styles.beside}>
          <Text variant="small" tone="muted">
            {showsCode
              ? t("Scan with your phone's camera to dial, or:")
              : t(
                  "Press Call first, to check that this number may still be dialed.",
                )}
          </Text>
          <CallButton view={view} />
        </Column>
      </Row>
      {pairing.isPaired ? (
        <Text variant="small" tone="caution">
          {t(
            "Your paired phone can't follow this screen until the connection is back.",
          )}
        </Text>
      ) : (
        <Button
          variant="link"
          compact
          icon="smartphone"
          label={t("Scan once: pair your phone")}
          onPress={pairing.start}
          style={styles.pair}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: { minHeight: QR_SIZE },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  pair: { marginVertical: -10 },
});
