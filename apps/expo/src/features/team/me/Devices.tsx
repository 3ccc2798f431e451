// Where the account is signed in.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useMutation, useQuery } from "@tanstack/react-query";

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
    title: `Sign out ${device?.name ?? "your other devices"}?`,
    message:
      "Access ends at once. Results that have not been uploaded stay on their device until you sign in there again.",
    confirmLabel: device ? "Sign it out" : "Sign them out",
    danger: true,
  });
  if (!isSure) return;
  await (device
    ? api.devices.signOut.mutate({ id: device.id })
    : api.devices.signOutOthers.mutate());
  toast("Signed out");
}

function whenUsed({ isCurrent, signedInAt, lastSeenAt }: Device): string {
  return isCurrent
    ? "This device"
    : `Signed in ${formatDate(signedInAt)} · opened ${formatAgo(lastSeenAt)}`;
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
    <Section label="Devices">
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
                        label={`Sign out ${device.name}`}
                        onPress={() => signingOut.mutate(device)}
                      />
                    )
                  }
                />
              ))}
            </View>
            <Row wrap>
              <Button
                label="Add a device"
                icon="plus"
                variant="secondary"
                compact
                onPress={() => setAdding(true)}
              />
              {devices.length > 1 && (
                <Button
                  label="Sign the others out"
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
