import type { ReactElement } from "react";
import { sumBy } from "es-toolkit/math/sumBy";

import { percentText } from "@field/rules/map/area-table";
import { candidacyOf, likeliestIn } from "@field/rules/map/past-results";
import type { Layer } from "@field/validators/map/layers";

import { Select } from "~/components/ui";
import { changeView } from "../builder-store";
import { usePastResults } from "./use-past-results";

const LABELS = {
  result: ["Contest", "Candidate"],
  earlier: ["Compared with", "Its candidate"],
} as const;

interface ResultFieldsProps {
  layer: Layer;
  which: keyof typeof LABELS;
  contestOnly?: boolean;
}

/** Chooses a past contest, and a candidate in it. */
export function ResultFields({
  layer,
  which,
  contestOnly,
}: ResultFieldsProps): ReactElement | null {
  const { contests = [], ...past } = usePastResults(layer);
  if (!past[which]) return null;
  const { contest, candidate } = past[which];
  const offered = contests.filter(
    (other) => which === "result" || other !== past.result?.contest,
  );
  const total = sumBy(contest.candidates, ({ votes }) => votes) || 1;
  return (
    <>
      <Select
        label={LABELS[which][0]}
        options={offered.map(({ name }, at) => ({ value: at, label: name }))}
        value={offered.indexOf(contest)}
        onChange={(at) =>
          changeView({
            [which]: candidacyOf(likeliestIn(offered[at]!, candidate)),
          })
        }
      />
      {!contestOnly && (
        <Select
          label={LABELS[which][1]}
          options={contest.candidates.map(({ name, party, votes }) => ({
            value: name,
            label: name,
            detail: [party, percentText(votes / total)]
              .filter(Boolean)
              .join(" · "),
          }))}
          value={candidate.name}
          onChange={(name) =>
            changeView({ [which]: { contestId: contest.id, candidate: name } })
          }
        />
      )}
    </>
  );
}
