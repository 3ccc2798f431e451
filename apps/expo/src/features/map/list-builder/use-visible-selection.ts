import { useEffect } from "react";

import { visibleSelection } from "@field/rules/map/visible-selection";
import type { Layer } from "@field/validators/map/layers";

import { toast } from "~/components/ui";
import { startFrom, useBuilder } from "./builder-store";

/** Keeps the selection to what the map can show, and says so. Pass no layers while they may be out of date. */
export function useVisibleSelection(layers: Layer[] | undefined): void {
  const selection = useBuilder((state) => state.history.present);
  useEffect(() => {
    const { chips, isEdited } = useBuilder.getState();
    const mended =
      layers && visibleSelection({ ...chips, ...selection }, layers);
    if (!mended) return;
    startFrom(mended.filters, isEdited);
    toast(mended.news, { tone: "error" });
  }, [layers, selection]);
}
