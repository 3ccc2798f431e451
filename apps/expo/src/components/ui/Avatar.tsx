// A member's photo, or up to two initials until there is one.
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { initials } from "@field/rules/team/initials";

import { useImageUri } from "~/lib/use-image-uri";
import { corner, palette } from "~/styles";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  /** A path on the server; it is fetched with the session's token. */
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({
  name,
  photoUrl,
  size = 40,
}: AvatarProps): ReactElement {
  const uri = useImageUri(photoUrl);
  return (
    <View
      aria-hidden
      testID="avatar"
      style={[styles.circle, { width: size, height: size }]}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.raised,
  },
});
