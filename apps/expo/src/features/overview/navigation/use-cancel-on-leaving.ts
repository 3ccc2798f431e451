import { useEffect } from "react";
import { usePathname } from "expo-router";

import { cancelDialog } from "~/components/ui";

/** A browser's Back changes the screen under an open question, which would stay and act on the old one. */
export function useCancelOnLeaving(): void {
  const pathname = usePathname();
  useEffect(() => cancelDialog, [pathname]);
}
