// For a list whose voters in no turf all live at doors that its turfs have.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { DEFAULT_DOORS_PER_TURF } from "@field/validators/doors/turf-options";

import { Banner, Button } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { refreshTurfs } from "../refresh-turfs";
import { splitList } from "./split-list";

export function JoinTurfsButton({ listId }: { listId: string }): ReactElement {
  const join = useMutation({
    // With no new door, a split makes no turf, so its name and size go unused.
    mutationFn: () =>
      splitList({ listId, name: "Turf", doorsPerTurf: DEFAULT_DOORS_PER_TURF }),
    onSuccess: () => void refreshTurfs(),
  });
  return (
    <>
      {join.error && <Banner tone="error" message={errorMessage(join.error)} />}
      <Button
        label="Add to the turf at their door"
        busy={join.isPending}
        onPress={() => join.mutate()}
      />
    </>
  );
}
