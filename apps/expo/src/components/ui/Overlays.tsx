// Where toasts and dialogs appear. The root and each sheet have one, and only the newest draws,
// because iOS shows nothing above a modal unless it is rendered inside it.
import type { ReactElement } from "react";
import { useEffect, useId } from "react";
import { create } from "zustand";

import { useDialog } from "./dialogs";
import { DialogView } from "./DialogView";
import { ToastView } from "./ToastView";

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

export function Overlays(): ReactElement | null {
  const id = useId();
  const isOnTop = useLayers(({ ids }) => ids.at(-1) === id);
  const dialog = useDialog((state) => state.dialog);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useLayers.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id]);
  if (!isOnTop) return null;
  return (
    <>
      <ToastView />
      {dialog && <DialogView key={dialog.title} dialog={dialog} />}
    </>
  );
}
