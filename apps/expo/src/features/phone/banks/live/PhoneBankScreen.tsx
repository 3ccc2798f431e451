// The organizer's live view of one phone bank.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import {
  Button,
  IconButton,
  QueryView,
  Screen,
  useIsWide,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { CallReport } from "../../reports/CallReport";
import { ExportSheet } from "../../reports/ExportSheet";
import { CallersSheet } from "../form/CallersSheet";
import { SettingsSheet } from "../form/SettingsSheet";
import { ManageSheet } from "./ManageSheet";
import { Overview } from "./Overview";

export function PhoneBankScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    trpc.phone.get.queryOptions(
      { id, limit: 0 },
      useLive("assignments", "members"),
    ),
  );
  const [sheet, setSheet] = useState<
    "manage" | "settings" | "callers" | "export" | null
  >(null);
  const isWide = useIsWide();
  const bank = query.data;
  const onClose = () => setSheet(null);

  const tool = (
    label: string,
    icon: "download" | "settings",
    onPress: () => void,
  ) =>
    isWide ? (
      <Button compact variant="secondary" {...{ label, icon, onPress }} />
    ) : (
      <IconButton {...{ label, icon, onPress }} />
    );
  const actions = bank && (
    <>
      {tool("Export", "download", () => setSheet("export"))}
      {bank.status !== "closed" &&
        tool("Manage", "settings", () => setSheet("manage"))}
    </>
  );
  return (
    <Screen
      back="/calls"
      width="wide"
      compactOnPhone
      title={bank?.name ?? "Phone bank"}
      actions={actions}
      mainAction={
        bank?.status === "open" && {
          icon: "phone",
          label: "Start calling",
          onPress: () => router.push(`/call/${id}`),
        }
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            <Overview bank={loaded} onAssign={() => setSheet("callers")} />
            <CallReport id={id} />
            {sheet === "manage" && (
              <ManageSheet
                bank={loaded}
                onEdit={() => setSheet("settings")}
                onClose={onClose}
              />
            )}
            {sheet === "settings" && (
              <SettingsSheet bank={loaded} onClose={onClose} />
            )}
            {sheet === "callers" && (
              <CallersSheet bank={loaded} onClose={onClose} />
            )}
            {sheet === "export" && (
              <ExportSheet id={id} name={loaded.name} onClose={onClose} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
