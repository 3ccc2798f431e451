// Why 3D mode needs location, and how to allow it.
import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Banner, Button, Sheet, Text } from "~/components/ui";
import { canAskForLocation } from "~/platform/location";

interface LocationPromptProps {
  ask: () => Promise<boolean>;
  onClose: (isAllowed: boolean) => void;
}

export function LocationPrompt({
  ask,
  onClose,
}: LocationPromptProps): ReactElement {
  const [wasRefused, setRefused] = useState(false);
  const allow = async () => ((await ask()) ? onClose(true) : setRefused(true));
  return (
    <Sheet
      title={t("3D mode needs your location")}
      onClose={() => onClose(false)}
      footer={
        <>
          {canAskForLocation && (
            <Button label={t("Allow location")} onPress={allow} />
          )}
          <Button
            variant="secondary"
            label={t("Keep using the 2D map")}
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      <Text>
        {t(
          "It tilts the map and follows you from door to door. Your position is never sent to the campaign, and the 2D map works without it.",
        )}
      </Text>
      {wasRefused && (
        <Banner
          tone="caution"
          message={t(
            "Location is blocked. Allow it in your browser's or phone's settings, then try again.",
          )}
        />
      )}
      {!canAskForLocation && (
        <Banner
          tone="caution"
          message={t(
            "Browsers give a location only to HTTPS sites. Ask your organizer for a secure link.",
          )}
        />
      )}
    </Sheet>
  );
}
