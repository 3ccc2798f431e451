// Bank deposits that are not gifts yet.
import type { ReactElement } from "react";
import { useState } from "react";
import { useInfiniteQuery } from "@tanstack/react-query";

import {
  EmptyState,
  PillSwitch,
  QueryView,
  Screen,
  ShowMore,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { optionsOf } from "../../donors/options-of";
import { DepositCard } from "./DepositCard";

const VIEWS = optionsOf({ review: "To review", aside: "Set aside" });
const EMPTY = {
  review: {
    title: "Nothing to review",
    message: "New deposits appear here after your bank syncs.",
  },
  aside: {
    title: "Nothing is set aside",
    message:
      "Set aside payouts, transfers and anything else that is not one donor's gift.",
  },
};

export function DepositsScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof EMPTY>("review");
  const setAside = view === "aside";
  const query = useInfiniteQuery(
    trpc.integrations.deposits.infiniteQueryOptions(
      { setAside },
      { getNextPageParam: (page) => page.nextCursor },
    ),
  );
  return (
    <Screen
      back="/donors"
      title="Bank deposits"
      emphasis="deposits"
      subtitle="A deposit counts as a gift once you name its donor."
    >
      <PillSwitch
        label="Deposits"
        options={VIEWS}
        value={view}
        onChange={setView}
      />
      <QueryView query={query}>
        {({ pages }) => {
          const deposits = pages.flatMap((page) => page.deposits);
          if (!deposits.length) return <EmptyState {...EMPTY[view]} />;
          return deposits.map((deposit) => (
            <DepositCard
              key={deposit.id}
              deposit={deposit}
              isSetAside={setAside}
            />
          ));
        }}
      </QueryView>
      <ShowMore query={query} />
    </Screen>
  );
}
