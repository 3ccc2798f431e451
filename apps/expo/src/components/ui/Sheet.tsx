// A bottom sheet on a phone and a dialog on a wide screen. Its children exist only while it is open.
import type { ReactElement } from "react";

import { Overlays } from "./Overlays";
import type { SheetFrameProps } from "./SheetFrame";
import { SheetFrame } from "./SheetFrame";

export function Sheet({
  open = true,
  ...props
}: SheetFrameProps & { open?: boolean }): ReactElement | null {
  return open ? <SheetFrame {...props} above={<Overlays />} /> : null;
}
