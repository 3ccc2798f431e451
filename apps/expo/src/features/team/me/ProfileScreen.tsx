import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { LanguageSwitch } from "~/components/LanguageSwitch";
import { PolicyLinks } from "~/components/PolicyLinks";
import { Button, Column, ListRow, Screen, Section } from "~/components/ui";
import { SyncStatusCard } from "~/features/platform/outbox";
import { useSession } from "~/lib/session";
import { AddEmailSheet, signOut } from "../auth";
import { ComingBack } from "../shifts";
import { deleteAccount } from "./delete-account";
import { Devices } from "./Devices";
import { IdentityCard } from "./IdentityCard";
import { MapAppearanceChoice } from "./MapAppearanceChoice";
import { SpokenLanguages } from "./SpokenLanguages";

export function ProfileScreen(): ReactElement {
  const account = useSession((session) => session.account);
  const [isAddingEmail, setAddingEmail] = useState(false);
  const leaving = useMutation({ mutationFn: signOut });
  return (
    <Screen title={t("Your profile")} emphasis="profile">
      <IdentityCard />
      <Section label={t("Show the app in")}>
        <LanguageSwitch />
      </Section>
      <SpokenLanguages />
      <ComingBack on="profile" />
      <MapAppearanceChoice />
      <Section label={t("Sync")}>
        <SyncStatusCard />
      </Section>
      <Section label={t("Account")}>
        <View>
          {account?.codeOnly ? (
            <ListRow
              icon="mail"
              title={t("Add an email")}
              subtitle={t(
                "So that you can get back in if you lose this device",
              )}
              divider
              onPress={() => setAddingEmail(true)}
            />
          ) : (
            <ListRow
              icon="mail"
              title={t("Email")}
              subtitle={
                account?.email ?? t("Not shared by your sign-in provider")
              }
              divider
            />
          )}
          <ListRow
            icon="flag"
            title={t("Campaigns")}
            subtitle={t("Switch, or join another")}
            onPress={() => router.push("/campaigns")}
          />
        </View>
      </Section>
      <Devices />
      <Column gap="sm">
        <Button
          label={t("Sign out")}
          icon="log-out"
          variant="secondary"
          busy={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
        <Button
          label={t("Delete my account")}
          variant="link"
          compact
          onPress={deleteAccount}
        />
        <PolicyLinks />
      </Column>
      <AddEmailSheet
        open={isAddingEmail}
        onClose={() => setAddingEmail(false)}
      />
    </Screen>
  );
}
