// A petition's signatures, newest first, by status.
import type { ReactElement } from "react";
import { useState } from "react";
import { useInfiniteQuery } from "@tanstack/react-query";

import { SIGNATURE_WORDS } from "@field/rules/petitions/petition-progress";
import { SIGNATURE_GROUPS } from "@field/validators/petitions/petition-options";
import type { SignatureGroup } from "@field/validators/petitions/petition-options";
import type {
  PetitionReview,
  ReviewedSignature,
} from "@field/validators/petitions/petitions";

import {
  Chip,
  ChipRow,
  Column,
  EmptyState,
  ListRow,
  QueryView,
  Section,
  ShowMore,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { useLive } from "~/lib/use-live";
import { StatusBadge } from "../StatusBadge";
import { SignatureSheet } from "./SignatureSheet";

export function SignatureList({
  petition,
}: {
  petition: PetitionReview;
}): ReactElement {
  const { id, counts, isDistrict, jurisdiction } = petition;
  const [group, setGroup] = useState<SignatureGroup>();
  const [opened, setOpened] = useState<ReviewedSignature>();
  const query = useInfiniteQuery(
    trpc.signatures.list.infiniteQueryOptions(
      { id, group },
      {
        ...useLive("signatures", "petitions", "voids", "voters"),
        getNextPageParam: (page) => page.nextCursor,
      },
    ),
  );
  const total = counts.valid + counts.duplicate + counts.invalid;
  if (total === 0)
    return (
      <EmptyState
        icon="edit-3"
        title="No signatures yet"
        message="They appear here as your collectors add them."
      />
    );
  return (
    <Section label="Signatures">
      <ChipRow label="Show">
        {[
          undefined,
          ...SIGNATURE_GROUPS.filter(
            (each) => isDistrict || each !== "outside",
          ),
        ].map((each) => (
          <Chip
            key={each ?? "all"}
            role="radio"
            label={each ? SIGNATURE_WORDS[each] : "All"}
            detail={formatCount(each ? counts[each] : total)}
            selected={each === group}
            onPress={() => setGroup(each)}
          />
        ))}
      </ChipRow>
      <QueryView query={query}>
        {({ pages }) => {
          const signatures = pages.flatMap((page) => page.signatures);
          if (!signatures.length)
            return (
              <EmptyState
                icon="search"
                title="None of these"
                message="Choose All to see every signature."
              />
            );
          return (
            <Column gap="none">
              {signatures.map((signature) => (
                <ListRow
                  key={signature.id}
                  divider
                  testID="signature"
                  title={signature.name}
                  subtitle={signature.address}
                  onPress={() => setOpened(signature)}
                  trailing={
                    <Column
                      gap="xs"
                      style={{ alignItems: "flex-end", paddingVertical: 6 }}
                    >
                      <StatusBadge status={signature.status} />
                      {signature.isOutside && <StatusBadge status="outside" />}
                      {signature.isDoubtful && (
                        <StatusBadge status="doubtful" />
                      )}
                    </Column>
                  }
                />
              ))}
            </Column>
          );
        }}
      </QueryView>
      <ShowMore query={query} variant="secondary" />
      {opened && (
        <SignatureSheet
          signature={opened}
          jurisdiction={jurisdiction}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Section>
  );
}
