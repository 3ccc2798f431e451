// Open invites, with the spent ones folded away.
import type { ReactElement } from "react";
import { useState } from "react";

import { counted } from "@field/rules/platform/wording";

import { Button, Card, EmptyState, Section } from "~/components/ui";
import type { ListedInvite } from "../members/team-data";
import { InviteCard } from "./InviteCard";

interface InvitesProps {
  invites: ListedInvite[];
  onOpen: (invite: ListedInvite) => void;
}

export function Invites({ invites, onOpen }: InvitesProps): ReactElement {
  const [showsPast, setShowsPast] = useState(false);
  const open = invites.filter(({ status }) => status === "open");
  const past = invites.filter(({ status }) => status !== "open");
  return (
    <Section label="Invites">
      {open.length === 0 && (
        <Card>
          <EmptyState
            icon="user-plus"
            title="No open invites"
            message="Tap Invite volunteers for a QR code. People scan it, type their name and start, with no account to make and nothing to install."
          />
        </Card>
      )}
      {open.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          onPress={() => onOpen(invite)}
        />
      ))}
      {past.length > 0 && (
        <Button
          variant="link"
          compact
          label={`${showsPast ? "Hide" : "Show"} ${counted(past.length, "past invite")}`}
          onPress={() => setShowsPast(!showsPast)}
        />
      )}
      {showsPast &&
        past.map((invite) => <InviteCard key={invite.id} invite={invite} />)}
    </Section>
  );
}
