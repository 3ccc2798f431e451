// A petition's jurisdiction, typed or picked from the campaign's districts.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { PETITION_LIMITS } from "@field/validators/petitions/petition-options";

import { Chip, ChipRow, Field } from "~/components/ui";
import { trpc } from "~/lib/api";

const DISTRICTS_SHOWN = 6;

export function JurisdictionField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactElement {
  const { data } = useQuery(trpc.petitions.districts.queryOptions());
  const districts = data?.districts ?? [];
  const search = districts.includes(value) ? "" : value.trim().toLowerCase();
  const offered = districts
    .filter((district) => district.toLowerCase().includes(search))
    .slice(0, DISTRICTS_SHOWN);
  return (
    <>
      <Field
        label="Jurisdiction"
        hint="Name one of your districts, and signers from outside it are flagged."
        maxLength={PETITION_LIMITS.jurisdictionLength}
        value={value}
        onChangeText={onChange}
      />
      {offered.length > 0 && (
        <ChipRow label="Your districts">
          {offered.map((district) => (
            <Chip
              key={district}
              label={district}
              selected={district === value}
              onPress={() => onChange(district === value ? "" : district)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
