// Blocks one number by hand.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { formatPhone } from "@field/rules/platform/format-phone";
import { DO_NOT_CALL_LIMITS } from "@field/validators/contacts/contact-options";

import { Button, Card, Field, toast } from "~/components/ui";
import { fieldFault, trpc } from "~/lib/api";
import { refreshBlocked } from "./refresh-blocked";

export function AddNumberCard(): ReactElement {
  const [phone, setPhone] = useState("");
  const [note, setNote] = useState("");
  const add = useMutation(
    trpc.doNotCall.add.mutationOptions({
      onSuccess: (added) => {
        setPhone("");
        setNote("");
        toast(`${formatPhone(added.phone)} is blocked`);
        return refreshBlocked();
      },
    }),
  );
  const submit = () => add.mutate({ phone, note });
  return (
    <Card>
      <Field
        label="Phone number"
        inputMode="tel"
        autoComplete="off"
        value={phone}
        error={add.error ? fieldFault(add.error).message : undefined}
        onChangeText={setPhone}
        onSubmitEditing={submit}
      />
      <Field
        label="Note (optional)"
        maxLength={DO_NOT_CALL_LIMITS.noteLength}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={submit}
      />
      <Button label="Block number" busy={add.isPending} onPress={submit} />
    </Card>
  );
}
