// Dialling from a computer: a code for the caller's phone to scan, beside the Call button.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";

import { Card, Column, QrCode, Row, Text } from "~/components/ui";
import type { CallView } from "../call-view";
import { isClearToDial } from "../sitting/holds";
import { CallButton } from "./CallButton";

const QR_SIZE = 112;

export function DialCard({ view }: { view: CallView }): ReactElement {
  const { call, now } = view;
  const isClear = isClearToDial(call, now);
  return (
    <Card>
      <Row gap="md" wrap>
        {isClear && (
          <QrCode
            value={`tel:${call.phone}`}
            label={`QR code that dials ${formatPhone(call.phone)}`}
            size={QR_SIZE}
          />
        )}
        <Column gap="sm" style={styles.beside}>
          <Text variant="small" tone="muted">
            {isClear
              ? "Scan with your phone's camera to dial, or:"
              : "Press Call first, to check that this number may still be dialed."}
          </Text>
          <CallButton view={view} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
