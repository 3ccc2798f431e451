// Goes back, or to `fallback` when this screen was opened from a link.
import type { ReactElement } from "react";
import type { Href } from "expo-router";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { IconButton } from "./IconButton";

export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({
  fallback,
  onPress,
}: {
  fallback?: Href;
  onPress?: () => unknown;
}): ReactElement {
  return (
    <IconButton
      icon="chevron-left"
      label={t("Back")}
      onPress={onPress ?? (() => goBack(fallback))}
    />
  );
}
