// Deleting cannot be undone, so the admin types the campaign's name.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { Button, Field, Sheet, Text } from "~/components/ui";
import { errorMessage, trpc } from "~/lib/api";
import { leaveDeletedCampaign, useMember } from "~/lib/session";

export function DeleteCampaignSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const member = useMember();
  const [name, setName] = useState("");
  const erase = useMutation(
    trpc.campaignData.erase.mutationOptions({
      onSuccess: () => leaveDeletedCampaign(member),
    }),
  );
  return (
    <Sheet
      open
      title="Delete this campaign?"
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Delete for good"
          busy={erase.isPending}
          onPress={() => erase.mutate({ name })}
        />
      }
    >
      <Text>
        Every voter, result, signature and donor is erased, and the whole team
        loses access. This cannot be undone.
      </Text>
      <Field
        label="Campaign name"
        hint={`Type ${member.campaignName} to confirm.`}
        error={erase.error ? errorMessage(erase.error) : undefined}
        value={name}
        onChangeText={setName}
      />
    </Sheet>
  );
}
