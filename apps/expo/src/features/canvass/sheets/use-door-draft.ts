import { useState } from "react";

import { deviceStore } from "~/lib/device-store";
import type { DoorDraft } from "./door-draft";
import { BLANK_DRAFT } from "./door-draft";

interface KeptDraft {
  draft: DoorDraft;
  setDraft: (draft: DoorDraft) => void;
  /** Takes it off the device, once it is saved or discarded. */
  forget: () => void;
}

/** A door's draft, kept on the device, since a browser's Back closes the sheet without asking. */
export function useDoorDraft(turfId: string, doorId: string): KeptDraft {
  const key = `door-draft ${turfId} ${doorId}`;
  const [draft, show] = useState(
    () => deviceStore.get<DoorDraft>(key) ?? BLANK_DRAFT,
  );
  return {
    draft,
    setDraft: (next) => {
      show(next);
      deviceStore.set(key, next);
    },
    forget: () => deviceStore.remove(key),
  };
}
