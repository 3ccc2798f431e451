import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import type { ButtonProps } from "./Button";
import { Button } from "./Button";

interface ShowMoreProps extends Partial<
  Pick<ButtonProps, "label" | "variant">
> {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

/** Loads a paged query's next page, while it has one. */
export function ShowMore({
  query,
  label = t("Show more"),
  variant = "link",
}: ShowMoreProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant={variant}
      label={label}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
