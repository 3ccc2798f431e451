import { useState } from "react";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type {
  ImportField,
  KeptKind,
  Mapping,
} from "@field/validators/voters/import-fields";
import type { ImportChoices } from "@field/validators/voters/imports";

import type { RouterOutputs } from "~/lib/api";
import { trpc } from "~/lib/api";

export type Review = RouterOutputs["imports"]["review"];

export interface ReviewState {
  query: { data: Review | undefined; error: unknown; refetch: () => unknown };
  /** The preview is of earlier settings. */
  isStale: boolean;
  map: (field: ImportField, columns: string[]) => void;
  choose: (choices: ImportChoices) => void;
  keep: (kinds: Record<string, KeptKind | null>) => void;
}

/** An answer is about one column, so it is asked again when the field gets another. */
const ANSWER_FOR: Partial<Record<ImportField, keyof ImportChoices>> = {
  address: "houseNumbers",
  dob: "dateOrder",
  supportScore: "supportScale",
  electionDate: "elections",
  electionList: "elections",
};

/** The admin's mapping and choices, shown at once, with the server's reading of the file under them. */
export function useReview(id: string): ReviewState {
  const [mapping, setMapping] = useState<Mapping>();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [kinds, setKinds] = useState(new Map<string, KeptKind | null>());
  const { data, error, refetch, isPlaceholderData } = useQuery(
    trpc.imports.review.queryOptions(
      { id, mapping, choices },
      { placeholderData: keepPreviousData, staleTime: Infinity },
    ),
  );
  // Only the admin's changes are held, so that a column which a field lets go of is kept like any other.
  const kept = data?.keepable.flatMap(({ column }) => {
    const kind = kinds.has(column)
      ? kinds.get(column)
      : data.choices.kept?.find((one) => one.column === column)?.kind;
    return kind ? { column, kind } : [];
  });
  return {
    query: {
      error,
      refetch,
      data: data && {
        ...data,
        mapping: mapping ?? data.mapping,
        choices: { ...data.choices, ...choices, kept },
      },
    },
    isStale: isPlaceholderData,
    map: (field, columns) => {
      setMapping({ ...(mapping ?? data?.mapping), [field]: columns });
      setChoices(
        Object.fromEntries(
          Object.entries(choices).filter(([key]) => key !== ANSWER_FOR[field]),
        ),
      );
    },
    keep: (more) => setKinds(new Map([...kinds, ...Object.entries(more)])),
    choose: (more) => setChoices({ ...choices, ...more }),
  };
}
