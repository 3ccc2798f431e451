import type { ComponentType, ReactElement } from "react";
import { lazy, Suspense } from "react";

/** Keeps a part of a screen out of Join's download. If its code cannot be fetched, the screen goes on without it. */
export function loadedApart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Part = lazy<ComponentType<Props>>(async () => ({
    default: await load().catch(() => () => null),
  }));
  return function LoadedApart(props: Props): ReactElement {
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}
