// The two things that ActBlue's dashboard gives a campaign to enter here.
import type { ReactElement } from "react";

import { FormSheet } from "~/components/FormSheet";
import { api } from "~/lib/api";
import { refreshDonors } from "../donors/refresh-donors";

export function KeysSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <FormSheet
      onSaved={refreshDonors}
      title="ActBlue API keys"
      subtitle="Make them under API Credentials in ActBlue's dashboard. They are stored encrypted and never shown again."
      saveLabel="Save and sync"
      onClose={onClose}
      fields={{
        clientUuid: { label: "Client UUID", autoCapitalize: "none" },
        clientSecret: {
          label: "Client secret",
          autoCapitalize: "none",
          secureTextEntry: true,
        },
      }}
      save={(keys) => api.actBlue.setKeys.mutate(keys)}
    />
  );
}

export function EntitySheet({
  entityId,
  onClose,
}: {
  entityId?: string | null;
  onClose: () => void;
}): ReactElement {
  return (
    <FormSheet
      onSaved={refreshDonors}
      title="ActBlue entity ID"
      subtitle="With it, the parts of a split gift that went to other committees are not counted."
      saveLabel="Save"
      onClose={onClose}
      fields={{
        entityId: {
          label: "Entity ID",
          initial: entityId,
          inputMode: "numeric",
          hint: "Leave it empty to count every approved gift.",
        },
      }}
      save={(values) =>
        api.actBlue.setEntity.mutate({
          entityId: values.entityId.trim() || null,
        })
      }
    />
  );
}
