// Where the account is signed in.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useMutation, useQuery } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { Device } from "@field/validators/team/devices";

import {
  Button,
  confirm,
  IconButton,
  ListRow,
  QueryView,
  Row,
  Section,
  toast,
  toastError,
} from "~/components/ui";
import { api, trpc } from "~/lib/api";
import { formatAgo, formatDate } from "~/lib/format";
import { following } from "~/lib/use-live";
import { AddDeviceSheet } from "./AddDeviceSheet";

/** Signs out one device, or with none given, all but this one. */
async function signOutDevice(device?: Device): Promise<void> {
  const isSure = await confirm({
    title: device
      ? t("Sign out {name}?", { name: device.name })
      : t("Sign out your other devices?"),
    message: t(
      "Access ends at once. Results that have not been uploaded stay on their device until you sign in there again.",
    ),
    confirmLabel: device ? t("Sign it out") : t("Sign them out"),
    danger: true,
  });
  if (!isSure) return;
  await (device
    ? api.devices.signOut.mutate({ id: device.id })
    : api.devices.signOutOthers.mutate());
  toast(t("Signed out"));
}

function whenUsed({ isCurrent, signedInAt, lastSeenAt }: Device): string {
  return isCurrent
    ? t("This device")
    : t("Signed in {when} · opened {when2}", {
        when: formatDate(signedInAt),
        when2: formatAgo(lastSeenAt),
      });
}

export function Devices(): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const query = useQuery(
    trpc.devices.list.queryOptions(undefined, following("devices")),
  );
  const signingOut = useMutation({
    mutationFn: signOutDevice,
    onError: toastError,
    onSettled: () => query.refetch(),
  });
  return (
    <Section label={t("Devices")}>
      <QueryView query={query}>
        {({ devices }) => (
          <>
            <View>
              {devices.map((device, at) => (
                <ListRow
                  key={device.id}
                  testID="device"
                  icon={device.isMobile ? "smartphone" : "monitor"}
                  title={device.name}
                  subtitle={whenUsed(device)}
                  divider={at < devices.length - 1}
                  trailing={
                    !device.isCurrent && (
                      <IconButton
                        icon="log-out"
                        label={t("Sign out {name}", { name: device.name })}
                        onPress={() => signingOut.mutate(device)}
                      />
                    )
                  }
                />
              ))}
            </View>
            <Row wrap>
              <Button
                label={t("Add a device")}
                icon="plus"
                variant="secondary"
                compact
                onPress={() => setAdding(true)}
              />
              {devices.length > 1 && (
                <Button
                  label={t("Sign the others out")}
                  variant="secondary"
                  compact
                  onPress={() => signingOut.mutate(undefined)}
                />
              )}
            </Row>
            {isAdding && (
              <AddDeviceSheet
                devices={devices}
                onClose={() => setAdding(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
