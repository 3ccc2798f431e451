// A code with its QR code, and the buttons that send its link.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacedCode } from "@field/rules/team/invite-code";

import {
  Banner,
  Button,
  Column,
  QrCode,
  Row,
  Text,
  toast,
} from "~/components/ui";
import { formatDate } from "~/lib/format";
import { useMember } from "~/lib/session";
import { copyText, shareText } from "~/platform/share";
import { textSize, typeface } from "~/styles";
import type { InviteList, SharedInvite } from "./team-data";
import { canBeTyped } from "./team-data";

interface ShareCodeProps {
  invite: SharedInvite;
  reach: InviteList["reach"];
  /** More buttons, each of `halfWidth`. */
  children?: ReactNode;
}

export function ShareCode({
  invite,
  reach,
  children,
}: ShareCodeProps): ReactElement {
  const { code, url, codeExpiresAt } = invite;
  const { campaignName } = useMember();
  const share = async () => {
    if ((await shareText(`Join ${campaignName}: ${url}`)) === "copied")
      toast("Invitation copied");
  };
  const copy = () => copyText(url).then(() => toast("Link copied"));
  return (
    <>
      {reach === "this_machine" && (
        <Banner
          tone="caution"
          title="Other devices can't open this link"
          message={
            "To serve the room's Wi-Fi, restart with\nnpm start -- --lan\nOn a hosted server, set PUBLIC_URL."
          }
        />
      )}
      <Column gap="sm" style={styles.centred}>
        <QrCode value={url} label="QR code of the invite link" size={184} />
        {canBeTyped(invite) && (
          <>
            <Text selectable testID="invite-code" style={styles.code}>
              {spacedCode(code)}
            </Text>
            {codeExpiresAt && (
              <Text variant="small" tone="muted">
                After {formatDate(codeExpiresAt)}, only the link and QR code
                work.
              </Text>
            )}
          </>
        )}
        <Text
          selectable
          testID="invite-link"
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={styles.link}
        >
          {url}
        </Text>
      </Column>
      {reach === "plain_http" && (
        <Banner message="This link is plain HTTP, so phones must be on the server's network. Joining and calling work; GPS and reopening offline need HTTPS." />
      )}
      <Row wrap>
        <Button
          label="Share"
          icon="share"
          compact
          onPress={share}
          style={halfWidth}
        />
        <Button
          label="Copy link"
          icon="link"
          variant="secondary"
          compact
          onPress={copy}
          style={halfWidth}
        />
        {children}
      </Row>
    </>
  );
}

export const halfWidth = { flexGrow: 1, flexBasis: "40%" } as const;

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
  code: { ...typeface.strong, ...textSize(36, 44), letterSpacing: 4 },
  link: { maxWidth: "100%" },
});
