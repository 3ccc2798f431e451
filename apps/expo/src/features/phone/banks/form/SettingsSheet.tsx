// Edits the settings of a phone bank that is under way.
import type { ReactElement } from "react";
import { useState } from "react";

import type { PhoneAssignmentDetail } from "@field/validators/phone/banks";

import { readDraft, toDraft } from "./bank-draft";
import type { BankDraft } from "./bank-draft";
import { BankFields } from "./BankFields";
import { EditSheet } from "./EditSheet";
import { OrderFields } from "./OrderFields";
import { PaceFields } from "./PaceFields";
import { FollowToggle } from "./VoterFields";

export function SettingsSheet({
  bank,
  onClose,
}: {
  bank: PhoneAssignmentDetail;
  onClose: () => void;
}): ReactElement {
  const [edits, setEdits] = useState<Partial<BankDraft>>({});
  const draft = { ...toDraft(bank), ...edits };
  const { settings, errors } = readDraft(draft);
  const fields = {
    draft,
    errors,
    onChange: (change: Partial<BankDraft>) => setEdits({ ...edits, ...change }),
  };
  return (
    <EditSheet
      title="Settings"
      changes={settings && { id: bank.id, ...settings }}
      isChanged={Object.keys(edits).length > 0}
      onClose={onClose}
    >
      <BankFields {...fields} scriptTitle={bank.scriptTitle} />
      {bank.listName !== null && (
        <FollowToggle {...fields} listId={bank.listId} />
      )}
      <OrderFields
        {...fields}
        listId={bank.listId}
        hasScores={bank.hasScores}
      />
      <PaceFields {...fields} />
    </EditSheet>
  );
}
