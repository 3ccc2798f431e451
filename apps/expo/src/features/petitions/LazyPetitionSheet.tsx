// Two routes open the form, which would otherwise put it in the chunk that every route loads.
import type { ReactElement } from "react";
import { lazy, Suspense } from "react";

import type { PetitionSheetProps } from "./PetitionSheet";

const PetitionSheet = lazy(async () => ({
  default: (await import("./PetitionSheet")).PetitionSheet,
}));

export function LazyPetitionSheet(props: PetitionSheetProps): ReactElement {
  return (
    <Suspense>
      <PetitionSheet {...props} />
    </Suspense>
  );
}
