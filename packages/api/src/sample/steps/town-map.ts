import { townBoundaries } from "@field/geo/sample-town/town-areas";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";

import { addLayer, matchingOrdinals, saveList } from "../../map";
import { loadStreets } from "../../voters";
import type { SampleStep } from "../sample-step";

/** The town's streets, precincts and wards, and a list of likely supporters. */
export const sampleTownMap: SampleStep = async ({
  services,
  transact,
  admin,
  made,
}) => {
  const asAdmin = { services, member: admin };
  await loadStreets(transact, townStreetFile());
  for (const [kind, name] of [
    ["precinct", "Precincts"],
    ["district", "Wards"],
  ] as const) {
    const { id } = await addLayer(
      asAdmin,
      Buffer.from(JSON.stringify(townBoundaries(kind))),
      {
        name,
        kind,
        labelField: "name",
        linkedTo: kind,
      },
    );
    made.precinctLayerId ??= id;
  }

  const filters = { supportScore: { min: 60 } };
  const ordinals = await matchingOrdinals(asAdmin, filters);
  const list = await transact((scope) =>
    saveList(scope, {
      name: "Likely supporters",
      createdBy: admin.id,
      ordinals,
      filters,
    }),
  );
  made.listId = list.id;
};
