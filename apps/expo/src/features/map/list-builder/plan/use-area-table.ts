import { useMemo } from "react";
import { skipToken, useQuery } from "@tanstack/react-query";

import type {
  AreaColumn,
  AreaFigures,
  AreaRow,
} from "@field/rules/map/area-table";
import { areaRows, columnsOf, totalOf } from "@field/rules/map/area-table";
import type { MapSelection } from "@field/rules/map/map-selection";
import { candidacyOf, resultName } from "@field/rules/map/past-results";
import type { Layer } from "@field/validators/map/layers";
import type { AreaTable, AreaTableRequest } from "@field/validators/map/plan";

import { api, trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { PLAN_TOPICS } from "../../goal";
import { useBuilder } from "../builder-store";
import { usePastResults } from "./use-past-results";

export interface ShownTable {
  request: AreaTableRequest;
  /** Whose past share it has. */
  pastName: string | undefined;
  table: AreaTable;
  columns: AreaColumn[];
  rows: ReadonlyMap<string, AreaRow>;
}

export interface TableQuery {
  data: ShownTable | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Every area's figures. They depend on the chips alone, so a tap never asks for them again. */
export function useAreaTable(layer: Layer | undefined): TableQuery {
  const filters = useBuilder((state) => state.chips);
  const { contests, result } = usePastResults(layer);
  const request = layer &&
    contests && {
      filters,
      layerId: layer.id,
      result: result && candidacyOf(result),
    };
  const pastName = result && resultName(result);
  return useQuery<ShownTable>({
    ...useLive(...PLAN_TOPICS),
    queryKey: [...trpc.plan.areas.queryKey(request), layer?.revision],
    queryFn: request
      ? async () => {
          const table = await api.plan.areas.query(request);
          const rows = new Map(areaRows(table).map((row) => [row.id, row]));
          return { request, pastName, table, rows, columns: columnsOf(table) };
        }
      : skipToken,
    placeholderData: (last) =>
      last?.request.layerId === layer?.id ? last : undefined,
    structuralSharing: false,
  });
}

/** The selected areas' figures, or every area's where nothing is selected. Undefined where the selection goes beyond the shown layer. */
export function useSelectedFigures(
  shown: ShownTable | undefined,
  { areaIds, shapes }: MapSelection,
): AreaFigures | undefined {
  return useMemo(() => {
    if (!shown || shapes.length > 0) return undefined;
    const rows = areaIds.flatMap((id) => shown.rows.get(id) ?? []);
    if (rows.length < areaIds.length) return undefined;
    return totalOf(shown.table, rows.length ? rows : [...shown.rows.values()]);
  }, [shown, areaIds, shapes]);
}
