// Every way to hand an invite out, and the way to take it back.
import type { ReactElement } from "react";
import { useState } from "react";
import { Linking } from "react-native";
import { useMutation } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import { flyerLink, spacedCode } from "@field/rules/team/invite-code";
import { ROLE_WORDS } from "@field/rules/team/roles";

import { Button, confirm, Sheet, toast } from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatDate } from "~/lib/format";
import { halfWidth, ShareCode } from "../members/ShareCode";
import type { InviteList, SharedInvite } from "../members/team-data";
import { canBeTyped, refreshTeam, TEAM_CHANGE } from "../members/team-data";
import { RoomView } from "./RoomView";

interface InviteSheetProps {
  invite: SharedInvite;
  reach: InviteList["reach"];
  onClose: () => void;
}

export function InviteSheet({
  invite,
  reach,
  onClose,
}: InviteSheetProps): ReactElement {
  const [showsRoom, setShowsRoom] = useState(false);
  const revoke = useMutation(
    trpc.invites.revoke.mutationOptions({
      ...TEAM_CHANGE,
      onSuccess: () => {
        onClose();
        toast("Invite revoked");
      },
    }),
  );
  const askToRevoke = async () => {
    const agreed = await confirm({
      title: `Revoke ${spacedCode(invite.code)}?`,
      message:
        "Its code, link and flyers stop working. People who already joined stay on the team.",
      confirmLabel: "Revoke",
      danger: true,
    });
    if (agreed) revoke.mutate({ id: invite.id });
  };
  const close = () => {
    refreshTeam();
    onClose();
  };

  if (showsRoom) return <RoomView invite={invite} onClose={close} />;
  return (
    <Sheet
      title={`${ROLE_WORDS[invite.role]} invite`}
      subtitle={`For ${counted(invite.maxUses, "person", "people")}, until ${formatDate(invite.expiresAt)}`}
      onClose={close}
    >
      <ShareCode invite={invite} reach={reach}>
        {invite.role === "volunteer" && (
          <>
            <Button
              label="Room view"
              icon="maximize"
              variant="secondary"
              compact
              onPress={() => setShowsRoom(true)}
              style={halfWidth}
            />
            {canBeTyped(invite) && (
              <Button
                label="Flyer"
                icon="printer"
                variant="secondary"
                compact
                onPress={() => Linking.openURL(flyerLink(invite.url))}
                style={halfWidth}
              />
            )}
          </>
        )}
      </ShareCode>
      <Button
        label="Revoke invite"
        variant="danger"
        compact
        busy={revoke.isPending}
        onPress={askToRevoke}
      />
    </Sheet>
  );
}
