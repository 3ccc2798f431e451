// A donor search: name, capacity band and contact preference.
import type { ReactElement } from "react";

import {
  BAND_WORDS,
  PREFERENCE_WORDS,
} from "@field/rules/fundraising/donor-wording";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import type { DonorFilters } from "@field/validators/fundraising/donors";

import { Column, Row, SearchField, Select } from "~/components/ui";
import { optionsOf } from "../options-of";

const BANDS = optionsOf({ "": "Any", ...BAND_WORDS });
const PREFERENCES = optionsOf({ "": "Any", ...PREFERENCE_WORDS });

export function DonorSearchFields({
  filters,
  onChange,
}: {
  filters: DonorFilters;
  onChange: (filters: DonorFilters) => void;
}): ReactElement {
  return (
    <>
      <SearchField
        label="Search by name"
        maxLength={DONOR_LIMITS.nameLength}
        value={filters.name ?? ""}
        onChangeText={(name) => onChange({ ...filters, name })}
      />
      <Row>
        <Column fill>
          <Select
            label="Capacity"
            options={BANDS}
            value={filters.capacityBand ?? ""}
            onChange={(band) =>
              onChange({ ...filters, capacityBand: band || undefined })
            }
          />
        </Column>
        <Column fill>
          <Select
            label="Contact"
            options={PREFERENCES}
            value={filters.contactPreference ?? ""}
            onChange={(preference) =>
              onChange({
                ...filters,
                contactPreference: preference || undefined,
              })
            }
          />
        </Column>
      </Row>
    </>
  );
}
