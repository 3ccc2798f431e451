import type { ReactElement } from "react";
import { lazy, Suspense } from "react";

import { isInAnotherApp } from "~/platform/app-link";
import type { OpenInBrowserProps } from "./OpenInBrowser";

// Few people need it, and a screen works without it.
const OpenInBrowser = lazy(() =>
  import("./OpenInBrowser").catch(() => ({ default: () => null })),
);

export function InAppBrowserNotice(
  props: OpenInBrowserProps,
): ReactElement | null {
  if (!isInAnotherApp) return null;
  return (
    <Suspense>
      <OpenInBrowser {...props} />
    </Suspense>
  );
}
