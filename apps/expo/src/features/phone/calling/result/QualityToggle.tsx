// The quality conversation flag, with what it means and the optional reasons.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { QUALITY_REASON_WORDS } from "@field/rules/platform/wording";
import { QUALITY_REASONS } from "@field/validators/platform/enums";

import { Chip, ChipRow, Column, Toggle } from "~/components/ui";
import { corner, palette } from "~/styles";
import type { CallView } from "../call-view";

export function QualityToggle({
  view: { result, edit },
}: {
  view: CallView;
}): ReactElement {
  const { quality, qualityReasons } = result;
  return (
    <Column style={[styles.frame, quality && styles.on]}>
      <Toggle
        label="Quality conversation"
        hint="A two-way talk with the right person that produced something to act on, whether or not they support us."
        value={quality}
        onChange={(isOn) => edit({ quality: isOn })}
      />
      {quality && (
        <ChipRow label="What came of it (optional)">
          {QUALITY_REASONS.map((reason) => {
            const others = qualityReasons.filter((other) => other !== reason);
            const isChosen = qualityReasons.includes(reason);
            return (
              <Chip
                key={reason}
                label={QUALITY_REASON_WORDS[reason]}
                selected={isChosen}
                onPress={() =>
                  edit({
                    qualityReasons: isChosen ? others : [...others, reason],
                  })
                }
              />
            );
          })}
        </ChipRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 12,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.lineStrong,
  },
  on: { borderColor: palette.good },
});
