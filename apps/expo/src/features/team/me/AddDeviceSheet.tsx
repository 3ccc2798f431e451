// A QR code that signs another device in to this account.
import type { ReactElement } from "react";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { Device } from "@field/validators/team/devices";

import {
  Banner,
  Button,
  Column,
  EmptyState,
  QrCode,
  QueryView,
  Row,
  Sheet,
  Text,
  toast,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatTime } from "~/lib/format";
import { copyText } from "~/platform/share";

export function AddDeviceSheet({
  devices,
  onClose,
}: {
  devices: Device[];
  onClose: () => void;
}): ReactElement {
  const [knownIds] = useState(() => devices.map(({ id }) => id));
  const added = devices.find(({ id }) => !knownIds.includes(id));
  const { data, error, mutate } = useMutation(
    trpc.devices.link.mutationOptions(),
  );
  useEffect(() => mutate(), [mutate]);
  return (
    <Sheet title={t("Add a device")} onClose={onClose}>
      {added ? (
        <EmptyState
          icon="check"
          title={t("{name} is signed in", { name: added.name })}
          message={t("If that was not you, sign it out under Devices.")}
          action={{ label: t("Done"), onPress: onClose }}
        />
      ) : (
        <QueryView query={{ data, error, refetch: () => mutate() }}>
          {({ url, expiresAt, isReachable }) => (
            <>
              <Text>
                {t(
                  "Scan this with your other device's camera. It signs in as you, so show it to nobody else.",
                )}
              </Text>
              {!isReachable && (
                <Banner
                  tone="caution"
                  message={t(
                    "Other devices can't reach this server, so the link works only in another browser on this computer.",
                  )}
                />
              )}
              <Column gap="sm" style={styles.centred}>
                <QrCode value={url} label={t("QR code of your sign-in link")} />
                <Text variant="small" tone="muted">
                  {t("Works once, until {when}", {
                    when: formatTime(expiresAt),
                  })}
                </Text>
              </Column>
              <Row spread wrap>
                <Button
                  label={t("Copy link")}
                  icon="link"
                  variant="secondary"
                  compact
                  onPress={() =>
                    copyText(url).then(() => toast(t("Link copied")))
                  }
                />
                <Button
                  label={t("Make a new one")}
                  variant="link"
                  compact
                  onPress={() => mutate()}
                />
              </Row>
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: "center" } });
