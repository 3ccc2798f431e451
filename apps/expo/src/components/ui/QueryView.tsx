// Loading, error and retry for a query. What the member may not see (403) is hidden.
import type { ReactElement, ReactNode } from "react";

import { t } from "@field/rules/platform/translate";

import { errorMessage, errorStatus, fieldFault } from "~/lib/errors";
import { Banner } from "./Banner";
import { Loading } from "./Loading";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactElement | null {
  const status = errorStatus(query.error);
  if (status === 403) return null;
  if (query.data !== undefined && status !== 404)
    return <>{children(query.data)}</>;
  if (!query.error) return <Loading />;
  if (status === 400 && fieldFault(query.error).field === "id")
    return (
      <Banner
        tone="error"
        message={t("This link is incomplete. Check that you have all of it.")}
      />
    );
  return (
    <Banner
      tone="error"
      message={errorMessage(query.error)}
      action={{ label: t("Try again"), onPress: () => query.refetch() }}
    />
  );
}
