// A member's shifts and contact details. Three routes show them, so they load apart, to stay out of Join's download.
import type { ComponentType, ReactElement } from "react";
import { lazy, Suspense } from "react";

import type { ComingBackProps } from "./ComingBackCards";

const Cards = lazy<ComponentType<ComingBackProps>>(() =>
  import("./ComingBackCards").then(
    ({ ComingBackCards }) => ({ default: ComingBackCards }),
    // Offline, the rest of the screen still works.
    () => ({ default: () => null }),
  ),
);

export function ComingBack(props: ComingBackProps): ReactElement {
  return (
    <Suspense>
      <Cards {...props} />
    </Suspense>
  );
}
