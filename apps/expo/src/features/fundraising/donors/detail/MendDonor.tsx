// Splits, merges or deletes a donor's record.
import type { ReactElement } from "react";
import { useState } from "react";

import { counted } from "@field/rules/platform/wording";
import type { Donor, DonorDetail } from "@field/validators/fundraising/donors";

import {
  Button,
  confirm,
  goBack,
  ListRow,
  Row,
  Section,
  Sheet,
  toast,
} from "~/components/ui";
import { api } from "~/lib/api";
import { DonorPicker } from "../search/DonorPicker";
import { useAction } from "../use-action";

export function MendDonor({ donor }: { donor: DonorDetail }): ReactElement {
  const { id, name, aliases, gifts, calls } = donor;
  const [isMerging, setMerging] = useState(false);
  const { run, busy } = useAction();

  const split = (otherId: string, otherName: string) =>
    run(async () => {
      await api.donors.split.mutate({ id, otherId });
      toast(`${otherName} now has their own record.`);
    });
  const merge = async (other: Donor) => {
    setMerging(false);
    const isWanted = await confirm({
      title: `Merge ${other.name} into ${name}?`,
      message:
        "Their gifts and calls move here. Splitting them again takes back the gifts.",
      confirmLabel: "Merge",
    });
    if (isWanted) run(() => api.donors.merge.mutate({ id, otherId: other.id }));
  };
  const remove = async () => {
    const isWanted = await confirm({
      title: `Delete ${name}?`,
      message: `Their ${counted(gifts.length, "gift")} and ${counted(calls.length, "call")} are deleted too, for good.`,
      confirmLabel: "Delete",
      danger: true,
    });
    if (isWanted)
      run(() => api.donors.remove.mutate({ id }).then(() => goBack("/donors")));
  };

  return (
    <>
      {aliases.length > 0 && (
        <Section label="Also on this record">
          {aliases.map((alias) => (
            <ListRow
              key={alias.id}
              title={alias.name}
              subtitle={alias.email}
              trailing={
                <Button
                  compact
                  variant="secondary"
                  label="Split off"
                  disabled={busy}
                  onPress={() => split(alias.id, alias.name)}
                />
              }
            />
          ))}
        </Section>
      )}
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label="Merge with another"
          onPress={() => setMerging(true)}
        />
        <Button
          compact
          variant="danger"
          label="Delete donor"
          disabled={busy}
          onPress={remove}
        />
      </Row>
      {isMerging && (
        <Sheet title="Find the other record" onClose={() => setMerging(false)}>
          <DonorPicker like={donor} onPick={merge} />
        </Sheet>
      )}
    </>
  );
}
