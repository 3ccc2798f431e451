// The donors that fit a search, a page at a time.
import type { ReactElement } from "react";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import {
  BAND_WORDS,
  PREFERENCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { formatMoney } from "@field/rules/fundraising/money";
import { counted } from "@field/rules/platform/wording";
import type { Donor, DonorFilters } from "@field/validators/fundraising/donors";

import {
  Column,
  EmptyState,
  ListRow,
  QueryView,
  ShowMore,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";

export function DonorResults({
  filters,
  exceptId,
  onPick,
}: {
  filters: DonorFilters;
  exceptId?: string;
  onPick: (donor: Donor) => unknown;
}): ReactElement {
  const name = useSettled(filters.name?.trim());
  const query = useInfiniteQuery(
    trpc.donors.search.infiniteQueryOptions(
      { ...filters, name },
      {
        placeholderData: keepPreviousData,
        getNextPageParam: (page) => page.nextCursor,
      },
    ),
  );
  return (
    <QueryView query={query}>
      {({ pages }) =>
        pages[0]?.total ? (
          <Column gap="none">
            <Text variant="small" tone="muted" role="status">
              {name
                ? "Closest names first"
                : `${counted(pages[0].total, "donor")}, by total given`}
            </Text>
            {pages
              .flatMap(({ donors }) => donors)
              .filter(({ id }) => id !== exceptId)
              .map((donor) => (
                <ListRow
                  key={donor.id}
                  divider
                  title={[donor.name, ...donor.otherNames].join(" / ")}
                  subtitle={`${BAND_WORDS[donor.capacityBand]} · ${PREFERENCE_WORDS[donor.contactPreference]}`}
                  trailing={
                    <Text variant="strong">
                      {formatMoney(donor.totalGiven)}
                    </Text>
                  }
                  onPress={() => onPick(donor)}
                />
              ))}
            <ShowMore query={query} />
          </Column>
        ) : (
          <EmptyState
            icon="search"
            title="No donor matches"
            message="Check the spelling, widen the search or add the donor."
          />
        )
      }
    </QueryView>
  );
}
