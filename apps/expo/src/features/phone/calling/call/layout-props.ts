import type { ReactNode } from "react";

import type { ScreenHeaderProps } from "~/components/ui/ScreenHeader";
import type { CallView } from "../call-view";

export interface LayoutProps {
  view: CallView;
  header: ScreenHeaderProps;
  /** The tally and the last result. */
  top: ReactNode;
  /** Shown beside the buttons, where it cannot be scrolled out of sight. */
  alert: ReactNode;
}
