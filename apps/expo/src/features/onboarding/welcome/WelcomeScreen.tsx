import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { router, useIsFocused } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { LanguageSwitch } from "~/components/LanguageSwitch";
import { PolicyLinks } from "~/components/PolicyLinks";
import { Button, Column, Icon, Row, Screen, Text } from "~/components/ui";
import { useLanguage } from "~/lib/language";
import { palette, space } from "~/styles";
import { RotatingTagline } from "./RotatingTagline";
import { TurfPicture } from "./TurfPicture";

export function WelcomeScreen(): ReactElement | null {
  useLanguage();
  // Stops the tagline turning behind Join and Sign in.
  if (!useIsFocused()) return null;
  return (
    <Screen gradient width="narrow">
      <Row spread wrap>
        <Row>
          <Icon name="map-pin" color={palette.link} />
          <Text variant="heading">Campaign Field</Text>
        </Row>
        <LanguageSwitch />
      </Row>
      <Column fill gap="lg" style={styles.pitch}>
        <TurfPicture />
        <Column gap="sm">
          <RotatingTagline />
          <Text variant="large" tone="muted">
            {t(
              "Got a code from your organizer? Add your name and start talking to voters.",
            )}
          </Text>
        </Column>
      </Column>
      <Column gap="sm">
        <Button
          label={t("Join with code")}
          onPress={() => router.push("/join")}
        />
        <Button
          label={t("Sign in")}
          variant="secondary"
          onPress={() => router.push("/sign-in")}
        />
        <PolicyLinks />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexBasis: "auto",
    flexShrink: 0,
    justifyContent: "center",
    paddingBottom: space.md,
  },
});
