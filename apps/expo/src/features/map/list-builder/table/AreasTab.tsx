import type { ReactElement } from "react";
import { useMemo, useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { sortAreas } from "@field/rules/map/area-table";
import type { Layer } from "@field/validators/map/layers";

import {
  Button,
  CheckRow,
  Column,
  IconButton,
  QueryView,
  Row,
  SearchField,
  Sheet,
  Text,
  toastError,
  useIsWide,
} from "~/components/ui";
import { saveDownload } from "~/platform/files";
import { select, useBuilder } from "../builder-store";
import { ResultFields } from "../plan/ResultFields";
import type { ShownTable, TableQuery } from "../plan/use-area-table";
import type { BuilderAreas, NamedArea } from "../use-areas";
import { AreaTable } from "./AreaTable";

const TOP = 10;

interface AreasTabProps {
  areas: BuilderAreas;
  table: TableQuery;
  onShowArea: (area: NamedArea) => void;
}

interface LayerTableProps extends Omit<AreasTabProps, "table"> {
  layer: Layer;
  shown: ShownTable;
}

function LayerTable({ areas, layer, shown, onShowArea }: LayerTableProps) {
  const isWide = useIsWide();
  const [search, setSearch] = useState("");
  const [hasOptions, setHasOptions] = useState(false);
  const sort = useBuilder((state) => state.sort);
  const { byId } = areas;
  const wanted = search.trim().toLowerCase();
  const sorted = useMemo(
    () => sortAreas([...shown.rows.values()], sort),
    [shown, sort],
  );
  // A layer may cover far more than the race, so areas with no voters are found only by name.
  const rows = useMemo(
    () =>
      sorted
        .map((row) => ({ ...row, name: byId.get(row.id)?.name ?? row.label }))
        .filter(({ name, voters }) =>
          wanted ? name.toLowerCase().includes(wanted) : voters,
        ),
    [sorted, byId, wanted],
  );
  const download = useMutation({
    mutationFn: () => saveDownload("/areas/export", "Areas.csv", shown.request),
    onError: toastError,
  });
  const top = rows.slice(0, TOP).map(({ id }) => id);

  return (
    <>
      <Row>
        <Column fill>
          <SearchField
            label="Area name"
            value={search}
            onChangeText={setSearch}
          />
        </Column>
        {sort.by !== "label" && rows.length > TOP && (
          <Button
            label={isWide ? `Select top ${TOP}` : `Top ${TOP}`}
            aria-label={`Select top ${TOP}`}
            variant="secondary"
            compact
            onPress={() => select({ type: "replace", areaIds: top })}
          />
        )}
        <IconButton
          icon="info"
          label="About the columns"
          onPress={() => setHasOptions(true)}
        />
        <IconButton
          icon="download"
          label="Export the table"
          disabled={download.isPending}
          onPress={() => download.mutate()}
        />
      </Row>
      {rows.length > 0 ? (
        <AreaTable
          columns={shown.columns}
          rows={rows}
          onSelect={(id) => wanted && byId.has(id) && onShowArea(byId.get(id)!)}
        />
      ) : (
        <Text tone="muted">
          No area in {layer.name} has {wanted ? "that name" : "any voters"}.
        </Text>
      )}
      {isWide && shown.pastName && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          Past share: {shown.pastName}
        </Text>
      )}
      <Sheet
        open={hasOptions}
        title="About the columns"
        onClose={() => setHasOptions(false)}
      >
        <Text tone="muted">
          Goal, Supporters, Gap and Voters are of the whole area. A supporter
          last said 4 or 5, and the gap is the goal less the supporters.
        </Text>
        <Text tone="muted">
          Attempted, Contacted, Quality and Ballots in count the voters who
          match your filters.
          {shown.pastName && " Past share is this candidate's:"}
        </Text>
        <ResultFields layer={layer} which="result" />
      </Sheet>
    </>
  );
}

/** The shown layer as a table, which also stands in for the map with a keyboard or screen reader. */
export function AreasTab({ table, ...props }: AreasTabProps): ReactElement {
  const { shapes } = useBuilder((state) => state.history.present);
  const { layer } = props.areas;
  return (
    <Column fill gap="xs">
      {shapes.map((_, shapeIndex) => (
        <CheckRow
          key={shapeIndex}
          label={`Drawn shape ${shapeIndex + 1}`}
          checked
          onChange={() => select({ type: "erase", shapeIndex })}
        />
      ))}
      {layer ? (
        <QueryView query={table}>
          {(shown) => <LayerTable {...props} layer={layer} shown={shown} />}
        </QueryView>
      ) : (
        <Text tone="muted">
          Your voter file has no precincts or districts. Add boundaries, or draw
          a shape.
        </Text>
      )}
    </Column>
  );
}
