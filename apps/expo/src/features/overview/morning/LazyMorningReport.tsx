import type { ReactElement } from "react";
import { lazy, Suspense } from "react";

import { Loading } from "~/components/ui";

const MorningReport = lazy(async () => ({
  default: (await import("./MorningReport")).MorningReport,
}));

/** Loaded on demand, so that a volunteer's Home never fetches it. */
export function LazyMorningReport(): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <MorningReport />
    </Suspense>
  );
}
