import { useColorScheme } from "react-native";

import { mapThemeName } from "@field/rules/platform/map-themes";
import type { MapThemeName } from "@field/validators/platform/enums";

import { useMember } from "~/lib/session";

/** The member's map appearance, with "auto" settled by the system's setting. */
export function useMapThemeName(): MapThemeName {
  return mapThemeName(useMember().mapAppearance, useColorScheme() === "dark");
}
