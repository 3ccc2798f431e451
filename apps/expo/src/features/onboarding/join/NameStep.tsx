import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import { NAME_MAX_LENGTH } from "@field/validators/team/account-options";

import { Button, Field } from "~/components/ui";
import { signedInName } from "~/features/team/auth";
import { ACCOUNT_QUERY } from "~/lib/account";
import { fieldFault } from "~/lib/api";
import { useSession } from "~/lib/session";
import { useEarlyForm } from "~/platform/early-form/take-over";
import { InviteCard } from "./InviteCard";
import type { Invite } from "./join-request";
import { join, unansweredRequest } from "./join-request";
import { JoinStep } from "./JoinStep";
import { OpenInAppButton } from "./OpenInAppButton";
import type { InviteDetails } from "./use-invite";
import { signedInAs, whoJoins } from "./who-joins";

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
    () => unansweredRequest(invite.code)?.name ?? signedInName() ?? "",
  );
  useEarlyForm(setTyped);
  const hasToken = useSession((session) => session.token !== null);
  // Whoever this device remembers may have been signed out since.
  useQuery({ ...ACCOUNT_QUERY, enabled: hasToken });
  const holder = useSession(signedInAs);
  const [isSomeoneElse, setSomeoneElse] = useState(false);
  const isReturnCode = details?.isReturnCode ?? false;
  const returningName =
    isSomeoneElse && !isReturnCode ? null : details?.returningName;
  const joining = useMutation({
    mutationFn: async () => {
      const name = returningName ?? typed.trim();
      if (!name) throw new Error(t("Enter your name."));
      const joiner = await whoJoins(name, { isReturnCode, isSomeoneElse });
      if (!joiner) return;
      await join(
        invite,
        name,
        joiner,
        Math.round((Date.now() - startedAt) / 1000),
      );
      onJoined();
    },
  });
  const submit = () => !joining.isPending && joining.mutate();
  const error = joining.error && fieldFault(joining.error).message;
  return (
    <JoinStep
      step={2}
      title={returningName ? t("Welcome back") : t("What's your name?")}
      emphasis={returningName ? "back" : "name?"}
      message={
        returningName
          ? t("Your work is where you left it.")
          : t("That's all we need. No account, no password.")
      }
      onBack={onBack}
    >
      <InviteCard code={invite.code} details={details} />
      <Field
        key={String(isSomeoneElse)}
        label={t("Your name")}
        value={returningName ?? typed}
        readOnly={Boolean(returningName)}
        hint={t("Your team sees it, and scripts introduce you by it.")}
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
      <Button label={t("Join")} busy={joining.isPending} onPress={submit} />
      {holder && !isReturnCode && (
        <Button
          label={
            isSomeoneElse
              ? t("I am {holder}", { holder })
              : t("Not {holder}?", { holder })
          }
          variant="secondary"
          onPress={() => {
            setTyped(isSomeoneElse ? (signedInName() ?? "") : "");
            setSomeoneElse(!isSomeoneElse);
          }}
        />
      )}
      <OpenInAppButton route="join" params={{ ...invite }} />
    </JoinStep>
  );
}
