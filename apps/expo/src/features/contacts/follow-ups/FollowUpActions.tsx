// Acting on a follow-up: a call, an invite for someone who wants to volunteer, a prospect for finance.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { wantsTo } from "@field/rules/contacts/follow-up-wishes";
import { mergeText } from "@field/rules/contacts/merge-fields";
import { t } from "@field/rules/platform/translate";

import { TextSheet } from "~/components/TextSheet";
import { Button, toast, toastError } from "~/components/ui";
import { queryClient, trpc } from "~/lib/api";
import { dial } from "~/platform/dialer";
import { useMergeValues } from "../scripts";
import type { FollowUp } from "./use-follow-up";

// Its values are filled in by `mergeText`, which knows what to say when one is missing.
const invitation = () =>
  t(
    "Hi {firstName}, this is {callerName} with {campaignName}. Thank you for offering to volunteer! Join us here:",
    {
      firstName: "{firstName}",
      callerName: "{callerName}",
      campaignName: "{campaignName}",
    },
  );

export function FollowUpActions({
  followUp,
}: {
  followUp: FollowUp;
}): ReactElement {
  const { id, firstName, phone, isBlocked } = followUp;
  const values = useMergeValues({ firstName });
  const invite = useMutation(
    trpc.followUps.invite.mutationOptions({ onError: toastError }),
  );
  const refer = useMutation(
    trpc.followUps.refer.mutationOptions({
      onSuccess: async () => {
        await queryClient.invalidateQueries(trpc.followUps.pathFilter());
        toast(t("Finance now has them as a prospect"));
      },
      onError: toastError,
    }),
  );
  return (
    <>
      {phone && !isBlocked && (
        <Button
          compact
          variant="secondary"
          icon="phone"
          label={t("Call")}
          onPress={() => dial(phone)}
        />
      )}
      {wantsTo("volunteer", followUp) && !isBlocked && (
        <Button
          compact
          variant="secondary"
          icon="message-square"
          label={t("Text an invite")}
          busy={invite.isPending}
          onPress={() => invite.mutate({ id })}
        />
      )}
      {wantsTo("give", followUp) && (
        <Button
          compact
          variant="secondary"
          icon="heart"
          label={t("Send to finance")}
          busy={refer.isPending}
          onPress={() => refer.mutate({ id })}
        />
      )}
      {invite.data && (
        <TextSheet
          phone={phone}
          message={`${mergeText(invitation(), values)} ${invite.data.url}`}
          onClose={invite.reset}
        />
      )}
    </>
  );
}
