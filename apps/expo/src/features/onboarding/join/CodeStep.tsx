import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import { CODE_LENGTH, readInvite } from "@field/rules/team/invite-code";

import { Button, Field } from "~/components/ui";
import { ServerChoice } from "~/features/team/auth";
import { errorMessage } from "~/lib/api";
import { useSession } from "~/lib/session";
import { useEarlyForm } from "~/platform/early-form/take-over";
import { textSize, typeface } from "~/styles";
import type { Invite } from "./join-request";
import { JoinStep } from "./JoinStep";
import { untrustedServer } from "./untrusted-server";
import { checkInvite } from "./use-invite";

interface CodeStepProps {
  /** The invite that the user came back from, or whose link was refused. */
  previous: Invite | null;
  refusal?: Error;
  onInvite: (invite: Invite & { server?: string }) => void;
}

export function CodeStep({
  previous,
  refusal,
  onInvite,
}: CodeStepProps): ReactElement {
  const [text, setText] = useState(previous?.code ?? "");
  useEarlyForm(setText);
  const isUnchanged = text === previous?.code;
  const check = useMutation({
    mutationFn: async () => {
      const { server, ...invite } = isUnchanged
        ? { ...previous, server: undefined }
        : readInvite(text);
      if (invite.code.length !== CODE_LENGTH)
        throw new Error(
          t("An invite code has {length} letters and numbers.", {
            length: CODE_LENGTH,
          }),
        );
      if (untrustedServer(server)) return { ...invite, server };
      if (!useSession.getState().server)
        throw new Error(
          t(
            "Paste the whole invite link, or set your campaign's server below.",
          ),
        );
      await checkInvite(invite);
      return invite;
    },
    onSuccess: onInvite,
  });
  const submit = () => !check.isPending && check.mutate();
  const failure = check.error ?? (isUnchanged ? refusal : undefined);
  return (
    <JoinStep
      step={1}
      title={t("Enter your code")}
      emphasis="code"
      message={t("It's on your organizer's screen, flyer or message.")}
    >
      <Field
        label={t("Invite code")}
        value={text}
        hint={t("Six letters and numbers. A pasted link works too.")}
        error={failure && errorMessage(failure)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(typed) => {
          setText(typed);
          check.reset();
        }}
        onSubmitEditing={submit}
        style={text.length <= 2 * CODE_LENGTH && styles.code}
      />
      <Button label={t("Continue")} busy={check.isPending} onPress={submit} />
      <ServerChoice />
    </JoinStep>
  );
}

const styles = StyleSheet.create({
  code: {
    ...typeface.strong,
    ...textSize(28, 36),
    letterSpacing: 6,
    textAlign: "center",
    textTransform: "uppercase",
  },
});
