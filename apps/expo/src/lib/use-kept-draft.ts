import { useState } from "react";

import { deviceStore } from "./device-store";

export interface KeptDraft<Draft> {
  draft: Draft;
  setDraft: (draft: Draft) => void;
  /** Blanks it and takes it off the device, once it is saved or discarded. */
  forget: () => void;
}

interface Stored<Draft> {
  draft: Draft;
  changedAt: number;
}

function restore<Draft>(key: string, lastsMs: number): Draft | undefined {
  const stored = deviceStore.get<Stored<Draft>>(key);
  if (stored && Date.now() - stored.changedAt < lastsMs) return stored.draft;
  deviceStore.remove(key);
  return undefined;
}

/**
 * A form's draft, kept on the device, since a reload or a browser's Back leaves without asking.
 * One that was last changed more than `lastsMs` ago is erased instead of restored.
 */
export function useKeptDraft<Draft>(
  key: string,
  blank: Draft,
  lastsMs = Infinity,
): KeptDraft<Draft> {
  const [draft, show] = useState(() => restore<Draft>(key, lastsMs) ?? blank);
  return {
    draft,
    setDraft: (next) => {
      show(next);
      deviceStore.set(key, { draft: next, changedAt: Date.now() });
    },
    forget: () => {
      show(blank);
      deviceStore.remove(key);
    },
  };
}
