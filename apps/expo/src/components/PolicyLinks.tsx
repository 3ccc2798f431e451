// The privacy and terms pages of the server that the app is using.
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { useSession } from "~/lib/session";
import { Button, Row } from "./ui";

const POLICIES = { privacy: "Privacy policy", terms: "Terms of use" };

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
          label={label}
          onPress={() => Linking.openURL(`${server}/${page}`)}
        />
      ))}
    </Row>
  );
}
