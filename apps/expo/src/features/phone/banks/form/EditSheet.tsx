// A sheet that saves changes to a phone bank, and asks before it drops them.
import type { ReactElement, ReactNode } from "react";
import { useMutation } from "@tanstack/react-query";

import type { PhoneAssignmentChanges } from "@field/validators/phone/banks";

import { Banner, Button, Sheet, toast } from "~/components/ui";
import { errorMessage, trpc } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { refreshBanks } from "../refresh-banks";

interface EditSheetProps {
  title: string;
  /** Null while a field is wrong. */
  changes: PhoneAssignmentChanges | null;
  isChanged: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function EditSheet({
  title,
  changes,
  isChanged,
  onClose,
  children,
}: EditSheetProps): ReactElement {
  const update = useMutation(
    trpc.phone.update.mutationOptions({
      onSuccess: async () => {
        await refreshBanks();
        onClose();
        toast("Saved");
      },
    }),
  );
  return (
    <Sheet
      title={title}
      onClose={async () => (await mayDiscard(isChanged)) && onClose()}
      footer={
        <>
          {update.error && (
            <Banner tone="error" message={errorMessage(update.error)} />
          )}
          <Button
            label="Save"
            disabled={!changes}
            busy={update.isPending}
            onPress={() => changes && update.mutate(changes)}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
