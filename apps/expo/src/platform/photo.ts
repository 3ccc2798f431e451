import { launchImageLibraryAsync } from "expo-image-picker";

import { fileAt } from "./files";
import type { PickedFile } from "./twin-types";

/** A square photo from the library, or `null` if the user cancels. */
export async function chooseAvatarPhoto(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.6,
  });
  return assets?.[0]
    ? fileAt(assets[0].uri, "photo", assets[0].mimeType)
    : null;
}
