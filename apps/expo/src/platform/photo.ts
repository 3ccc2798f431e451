import { launchImageLibraryAsync } from "expo-image-picker";

import type { PickedFile } from "./files";
import { fileAt } from "./files";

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
