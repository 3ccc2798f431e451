// An email address, then the code sent to it. It signs in, or adds the email to a code-only account.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { SignedIn } from "@field/validators/team/accounts";

import { Banner, Button, Column, Field, Row, toast } from "~/components/ui";
import { fieldFault, rest } from "~/lib/api";
import { useServerOptions } from "~/lib/use-server-options";
import { AS_NOBODY } from "./shared-device";

interface EmailCodeFormProps {
  addsEmail?: boolean;
  onSignedIn: (reply: SignedIn) => Promise<void>;
}

export function EmailCodeForm({
  addsEmail,
  onSignedIn,
}: EmailCodeFormProps): ReactElement {
  const isInTerminal = useServerOptions().data?.codeDelivery === "terminal";
  const [email, setEmail] = useState("");
  const [sentTo, setSentTo] = useState<string>();
  const [asker, setAsker] = useState<string>();
  const [code, setCode] = useState("");
  const send = useMutation({
    mutationFn: (address: string) =>
      rest.post<{ asker: string }>("/auth/email-code", { email: address }),
    onSuccess: ({ data }, address) => {
      setSentTo(address);
      setAsker(data.asker);
    },
  });
  const verify = useMutation({
    mutationFn: async () => {
      const { data } = await rest.post<SignedIn>(
        "/auth/verify",
        {
          email: sentTo,
          asker,
          code: code.replace(/\s/g, ""),
        },
        addsEmail ? {} : AS_NOBODY,
      );
      await onSignedIn(data);
    },
  });
  const sendCode = () => !send.isPending && send.mutate(email.trim());
  const checkCode = () => !verify.isPending && verify.mutate();
  const clearCode = () => {
    setCode("");
    verify.reset();
  };

  if (!sentTo) {
    return (
      <Column key="email">
        <Field
          label={t("Email")}
          value={email}
          hint={
            isInTerminal
              ? t(
                  "This server sends no mail, so your code will be in its terminal.",
                )
              : t("We'll send you a code. There is no password.")
          }
          error={send.error && fieldFault(send.error).message}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setEmail}
          onSubmitEditing={sendCode}
        />
        <Button
          label={t("Send code")}
          busy={send.isPending}
          onPress={sendCode}
        />
      </Column>
    );
  }
  const failure = verify.error ?? send.error;
  return (
    <Column key="code">
      <Banner
        message={
          isInTerminal
            ? t("The code for {sentTo} is in the server's terminal.", {
                sentTo,
              })
            : t("We sent a code to {sentTo}.", { sentTo })
        }
      />
      <Field
        label={t("Sign-in code")}
        value={code}
        error={failure && fieldFault(failure).message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={setCode}
        onSubmitEditing={checkCode}
      />
      <Button
        label={addsEmail ? t("Add email") : t("Sign in")}
        busy={verify.isPending}
        onPress={checkCode}
      />
      <Row spread wrap>
        <Button
          label={t("Send a new code")}
          variant="link"
          compact
          busy={send.isPending}
          onPress={() => {
            clearCode();
            send.mutate(sentTo, {
              onSuccess: () => toast(t("A new code is on its way.")),
            });
          }}
        />
        <Button
          label={t("Use another email")}
          variant="link"
          compact
          onPress={() => {
            clearCode();
            setSentTo(undefined);
          }}
        />
      </Row>
    </Column>
  );
}
