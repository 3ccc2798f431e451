// A text, ready to send from the member's own phone. At a computer, the phone scans it.
import type { ReactElement } from "react";
import { openURL } from "expo-linking";

import { formatPhone } from "@field/rules/platform/format-phone";
import { t } from "@field/rules/platform/translate";

import {
  Button,
  Column,
  QrCode,
  Sheet,
  Text,
  toast,
  useIsWide,
} from "~/components/ui";
import { copyText } from "~/platform/share";

/** A longer link makes a code too dense to scan. */
const LONGEST_SCANNED = 1_000;

interface TextSheetProps {
  phone: string | null;
  message: string;
  onClose: () => void;
}

export function TextSheet({
  phone,
  message,
  onClose,
}: TextSheetProps): ReactElement {
  const isWide = useIsWide();
  // Android reads the body after "?", and iOS after "&".
  const link = `sms:${phone ?? ""}?&body=${encodeURIComponent(message)}`;
  return (
    <Sheet
      title={t("Send a text")}
      subtitle={
        phone
          ? t("To {phone}, from your own number", { phone: formatPhone(phone) })
          : undefined
      }
      onClose={onClose}
      footer={
        <Button
          icon="message-square"
          label={t("Open in Messages")}
          onPress={() =>
            openURL(link).catch(() =>
              toast(t("No messages app opened. Copy the text instead.")),
            )
          }
        />
      }
    >
      <Text selectable>{message}</Text>
      {isWide && link.length <= LONGEST_SCANNED && (
        <Column gap="sm" style={{ alignItems: "center" }}>
          <QrCode
            value={link}
            label={t("QR code that opens this text")}
            size={260}
          />
          <Text variant="small" tone="muted">
            {t("Scan it to send from your phone.")}
          </Text>
        </Column>
      )}
      <Button
        variant="secondary"
        compact
        icon="copy"
        label={t("Copy the text")}
        onPress={() => copyText(message).then(() => toast(t("Copied")))}
      />
    </Sheet>
  );
}
