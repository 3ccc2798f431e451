import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { PolicyLinks } from "~/components/PolicyLinks";
import { Button, Column, ListRow, Screen, Section } from "~/components/ui";
import { SyncStatusCard } from "~/features/platform/outbox";
import { useSession } from "~/lib/session";
import { AddEmailSheet, signOut } from "../auth";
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
    <Screen title="Your profile" emphasis="profile">
      <IdentityCard />
      <SpokenLanguages />
      <MapAppearanceChoice />
      <Section label="Sync">
        <SyncStatusCard />
      </Section>
      <Section label="Account">
        <View>
          {account?.codeOnly ? (
            <ListRow
              icon="mail"
              title="Add an email"
              subtitle="So that you can get back in if you lose this device"
              divider
              onPress={() => setAddingEmail(true)}
            />
          ) : (
            <ListRow
              icon="mail"
              title="Email"
              subtitle={account?.email ?? "Not shared by your sign-in provider"}
              divider
            />
          )}
          <ListRow
            icon="flag"
            title="Campaigns"
            subtitle="Switch, or join another"
            onPress={() => router.push("/campaigns")}
          />
        </View>
      </Section>
      <Devices />
      <Column gap="sm">
        <Button
          label="Sign out"
          icon="log-out"
          variant="secondary"
          busy={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
        <Button
          label="Delete my account"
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
