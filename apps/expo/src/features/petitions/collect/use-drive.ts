import { useMemo } from "react";
import { useQuery } from "@tanstack/react-query";

import type { Petition } from "@field/validators/petitions/petitions";

import { useCaptures } from "~/features/platform/outbox";
import type { Capture } from "~/features/platform/outbox";
import { api, errorMessage, errorStatus } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";
import { keptAssignment } from "~/lib/kept-assignments";
import { useLive, useLiveAssignment } from "~/lib/use-live";

const REFUSALS = new Set([400, 403, 404]);

type Standing = Pick<Petition, "title" | "validCount" | "threshold">;

interface Drive {
  /** Unknown only where this device has never seen the petition. Signatures can be taken even so. */
  standing?: Standing;
  /** Why this member may not collect here. */
  refusal?: string;
  /** This member's, oldest first. */
  captures: Capture<"signature">[];
}

function seenOnHome(id: string): Standing | undefined {
  const kept = keptAssignment(id);
  return (
    kept && { title: kept.name, validCount: kept.done, threshold: kept.total }
  );
}

/** A petition as its collector sees it, with or without a connection. */
export function useDrive(id: string): Drive {
  const key = `petition:${id}`;
  useLiveAssignment(id, "worker");
  const { data, error } = useQuery({
    queryKey: [key],
    queryFn: async (): Promise<Standing> => {
      const petition = await api.petitions.progress.query({ id });
      deviceStore.set(key, petition);
      return petition;
    },
    initialData: () => deviceStore.get<Standing>(key) ?? seenOnHome(id),
    initialDataUpdatedAt: 0,
    ...useLive("signatures", "assignments"),
  });
  const all = useCaptures("signature");
  const captures = useMemo(
    () => all.filter(({ payload }) => payload.petitionId === id),
    [all, id],
  );
  // The count only rises, so the highest that any reply gave is the latest.
  const replied = captures.map(({ reply }) => reply?.validCount ?? 0);
  return {
    standing: data && {
      ...data,
      validCount: Math.max(data.validCount, ...replied),
    },
    refusal: REFUSALS.has(errorStatus(error) ?? 0)
      ? errorMessage(error)
      : undefined,
    captures,
  };
}
