import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { NAME_MAX_LENGTH } from "@field/validators/account-options";

import { Button, Field } from "~/components/ui";
import { fieldFault } from "~/lib/api";
import { useSession } from "~/lib/session";
import { appLink, openAppLink } from "~/platform/app-link";
import { InviteCard } from "./InviteCard";
import type { Invite } from "./join-request";
import { join, unansweredRequest } from "./join-request";
import { JoinStep } from "./JoinStep";
import type { InviteDetails } from "./use-invite";

interface NameStepProps {
  invite: Invite;
  details?: InviteDetails;
  startedAt: number;
  onBack: () => void;
  onJoined: () => void;
}

export function NameStep({
  invite,
  details,
  startedAt,
  onBack,
  onJoined,
}: NameStepProps): ReactElement {
  const [typed, setTyped] = useState(
    () =>
      unansweredRequest(invite.code)?.name ??
      useSession.getState().member?.displayName ??
      "",
  );
  const returningName = details?.returningName;
  const joining = useMutation({
    mutationFn: async () => {
      const name = returningName ?? typed.trim();
      if (!name) throw new Error("Enter your name.");
      await join(invite, name, Math.round((Date.now() - startedAt) / 1000));
    },
    onSuccess: onJoined,
  });
  const submit = () => !joining.isPending && joining.mutate();
  const error = joining.error && fieldFault(joining.error).message;
  const installedApp = appLink("join", { ...invite });
  return (
    <JoinStep
      step={2}
      title={returningName ? "Welcome back" : "What's your name?"}
      emphasis={returningName ? "back" : "name?"}
      message={
        returningName
          ? "Your work is where you left it."
          : "That's all we need. No account, no password."
      }
      onBack={onBack}
    >
      <InviteCard code={invite.code} details={details} />
      <Field
        label="Your name"
        value={returningName ?? typed}
        readOnly={Boolean(returningName)}
        hint="Your team sees it, and scripts introduce you by it."
        error={error}
        maxLength={NAME_MAX_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label="Join" busy={joining.isPending} onPress={submit} />
      {installedApp && (
        <Button
          label="Open in the app instead"
          variant="link"
          compact
          onPress={() => openAppLink(installedApp)}
        />
      )}
    </JoinStep>
  );
}
