import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import type { VoterSort } from "@field/validators/map/map-options";

import { CheckRow, IconButton, Sheet } from "~/components/ui";

export interface VoterOrder {
  label: string;
  sort: VoterSort;
  descending?: boolean;
}

export const BY_NAME: VoterOrder = { label: "Last name", sort: "name" };

const ORDERS: VoterOrder[] = [
  BY_NAME,
  { label: "Address", sort: "address" },
  { label: "Youngest first", sort: "age" },
  { label: "Oldest first", sort: "age", descending: true },
  { label: "Highest score first", sort: "supportScore", descending: true },
  { label: "Lowest score first", sort: "supportScore" },
];

interface SortButtonProps {
  order: VoterOrder;
  onChange: (order: VoterOrder) => void;
}

export function SortButton({ order, onChange }: SortButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (next: VoterOrder) => {
    onChange(next);
    setOpen(false);
  };
  return (
    <>
      <IconButton
        icon="sliders"
        label={`Sort by: ${order.label}`}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title="Sort voters by" onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="Sort voters by">
          {ORDERS.map((each) => (
            <CheckRow
              key={each.label}
              role="radio"
              label={each.label}
              checked={each === order}
              onChange={() => choose(each)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
