// The privacy and terms pages of the server that the app is using.
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { t } from "@field/rules/platform/translate";

import { useSession } from "~/lib/session";
import { Button, Row } from "./ui";

const POLICIES = {
  privacy: /* i18n */ "Privacy policy",
  terms: /* i18n */ "Terms of use",
};

export function PolicyLinks(): ReactElement | null {
  const server = useSession((session) => session.server);
  if (!server) return null;
  return (
    <Row wrap style={{ justifyContent: "center" }}>
      {Object.entries(POLICIES).map(([page, label]) => (
        <Button
          key={page}
          compact
          variant="link"
          label={t(label)}
          onPress={() => Linking.openURL(`${server}/${page}`)}
        />
      ))}
    </Row>
  );
}
